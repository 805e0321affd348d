import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/scroll-screen';

export default function Route() {
  const { t } = useTranslation();
  return <ScrollScreen title={t('tabs.space')}>{null}</ScrollScreen>;
}
