import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { NightScreen } from '@/components/layout/night-screen';
import { TimerCountdown } from '@/components/sleep-timer/timer-countdown';
import { IconButton } from '@/components/ui/icon-button';
import { SpectrumRibbon } from '@/components/visualizer/spectrum-ribbon';
import { useContentInsets } from '@/hooks/use-content-insets';
import { useTimerSeconds } from '@/hooks/use-timer-seconds';
import { useTouchLock } from '@/hooks/use-touch-lock';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { closeScreen } from '@/utils/close-screen';
import { PlayerClock } from './player-clock';
import { PlayerControls } from './player-controls';
import { PlayerMessage } from './player-message';
import { TouchLockButton } from './touch-lock-button';

/** The bedside screen. */
export function PlayerScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useContentInsets();
  const { isCompact, isLandscape } = useWindowLayout();
  const hasTimer = useTimerSeconds(60) > 0;
  const [isLocked, setIsLocked] = useTouchLock();
  const isSideBySide = isCompact && isLandscape;
  const sidePadding = { paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <NightScreen>
      <View className="h-11 flex-row justify-between opacity-70" style={sidePadding}>
        {!isLocked && <IconButton label={t('player.close')} icon="chevron-down" onPress={closeScreen} />}
        {!isLocked && <IconButton label={t('player.lock')} icon="lock-outline" onPress={() => setIsLocked(true)} />}
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
        {/* A locked screen can stay on all night, so it draws no spectrum. */}
        <View className="min-h-12 flex-1 justify-center opacity-60">
          <View className="max-h-64 flex-1">{!isLocked && <SpectrumRibbon />}</View>
        </View>
        <View
          className={clsx('opacity-85', isSideBySide && 'flex-row items-center', isCompact ? 'gap-2' : 'gap-8 pb-6')}
          style={sidePadding}
        >
          <View className={clsx(isCompact ? 'gap-3' : 'gap-7', isSideBySide && 'flex-1')}>
            {hasTimer && <TimerCountdown tone="muted" />}
            {!hasTimer && <PlayerClock />}
            <PlayerMessage />
          </View>
          <View className={clsx('justify-end', isCompact ? 'min-h-46' : 'min-h-52', isSideBySide && 'flex-1')}>
            {isLocked && <TouchLockButton onUnlock={() => setIsLocked(false)} />}
            {!isLocked && <PlayerControls hasTimer={hasTimer} />}
          </View>
        </View>
      </ScrollView>
    </NightScreen>
  );
}
