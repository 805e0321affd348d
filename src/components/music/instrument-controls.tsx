import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/chip-group';
import { Divider } from '@/components/ui/divider';
import { LabeledControl } from '@/components/ui/labeled-control';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useMixStore } from '@/hooks/use-stores';
import { CHORDS, INTERVAL_SYSTEMS, MUSIC_VOICES } from '@/models/music-settings';
import { MusicSlider } from './music-slider';

export function InstrumentControls(): ReactNode {
  const { t } = useTranslation();
  const voice = useMixStore((state) => state.mix.music.voice);
  const chord = useMixStore((state) => state.mix.music.chord);
  const intervals = useMixStore((state) => state.mix.music.intervals);
  const updateMusic = useMixStore((state) => state.updateMusic);

  return (
    <>
      <Divider />
      <LabeledControl label={t('music.voice')}>
        <SegmentedControl
          label={t('music.voice')}
          options={MUSIC_VOICES.map((value) => ({ value, label: t(`music.voices.${value}`) }))}
          value={voice}
          onChange={(value) => updateMusic({ voice: value })}
        />
      </LabeledControl>
      <MusicSlider setting="vibrato" label={t('music.vibrato')} />
      <MusicSlider setting="width" label={t('music.width')} />
      <Divider />
      <LabeledControl label={t('music.chord')}>
        <ChipGroup
          label={t('music.chord')}
          options={CHORDS.map((value) => ({ value, label: t(`music.chords.${value}`) }))}
          value={chord}
          onChange={(value) => updateMusic({ chord: value })}
        />
      </LabeledControl>
      <MusicSlider setting="cycleSec" label={t('music.cycle')} description={t('music.cycleHint')} />
      <Divider />
      <LabeledControl label={t('music.intervals')} description={t(`music.intervalHints.${intervals}`)}>
        <SegmentedControl
          label={t('music.intervals')}
          options={INTERVAL_SYSTEMS.map((value) => ({ value, label: t(`music.intervalSystems.${value}`) }))}
          value={intervals}
          onChange={(value) => updateMusic({ intervals: value })}
        />
      </LabeledControl>
      <MusicSlider setting="tuningHz" label={t('music.tuning')} />
    </>
  );
}
