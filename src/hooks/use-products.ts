import { useEffect, useState } from 'react';
import { useRuntime } from '@/providers/runtime-context';
import type { Product } from '@/services/billing/billing';
import type { Result } from '@/utils/result';

/** Returns the store's products, `null` while they load, and a function that loads them again. */
export function useProducts(): [Result<Product[]> | null, () => void] {
  const { purchases } = useRuntime();
  const [result, setResult] = useState<Result<Product[]> | null>(null);

  useEffect(() => {
    if (result === null) void purchases.loadProducts().then(setResult);
  }, [purchases, result]);

  return [result, () => setResult(null)];
}
