import { clsx } from 'clsx';
import { GlassView } from 'expo-glass-effect';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useRuntime } from '@/providers/runtime-context';
import { useTheme } from '@/providers/theme-provider';

interface GlassSurfaceProps extends ViewProps {
  cornerRadius: number;
  className?: string;
}

/** A floating surface: the system's glass material where it is available and allowed, otherwise solid. */
export function GlassSurface({ cornerRadius, className, style, children, ...props }: GlassSurfaceProps): ReactNode {
  const { system } = useRuntime().services;
  const { colors, scheme } = useTheme();
  const [isGlassAvailable, setIsGlassAvailable] = useState(false);

  useEffect(() => system.onGlassAvailability(setIsGlassAvailable), [system]);

  return (
    <View
      className={clsx('border-border border', !isGlassAvailable && 'bg-surface', className)}
      style={[{ borderRadius: cornerRadius }, style]}
      {...props}
    >
      {isGlassAvailable && (
        <GlassView
          colorScheme={scheme}
          tintColor={colors.surface}
          style={[StyleSheet.absoluteFill, { borderRadius: cornerRadius }]}
        />
      )}
      {children}
    </View>
  );
}
