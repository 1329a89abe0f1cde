import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import {DropdownField} from '../../components/form/DropdownField';
import {Notice} from '../../components/Notice';
import {useAdapters} from '../../core/contexts';
import {i18n} from '../../core/i18n';
import {showErrorMessage} from '../../core/toast';
import {useAthlete, useVoiceSettings} from '../../hooks/useAthlete';
import type {Voice} from '../../platform/speech';
import {useAsyncAction} from '../../queries/asyncAction';
import {useVoicesQuery} from '../../queries/device';
import {buildSampleCue} from '../../services/cues/sampleCue';

/** The dropdown's value for a `voiceId` of null. */
const DEFAULT_VOICE_VALUE = 'systemDefault';

/** Android names a voice by its id, such as "en-gb-x-gba-local". */
function formatVoiceLabel({id, name, language}: Voice, index: number): string {
  const title = name === id ? i18n.t('voiceSettings.numberedVoice', {number: index + 1}) : name;
  return `${title} (${language})`;
}

export function VoiceChoice() {
  const {t} = useTranslation();
  const {clock, speech} = useAdapters();
  const athlete = useAthlete();
  const [voiceSettings, updateVoiceSettings] = useVoiceSettings();
  const {data: voices = [], isError} = useVoicesQuery();
  const sampleText = buildSampleCue(athlete, clock.getTimeMs()) || t('cues.started');
  const sampleMutation = useAsyncAction(
    (voiceId: string | null) => speech.speakText(sampleText, voiceId),
    {onError: () => showErrorMessage(t('voiceSettings.sampleFailed'))},
  );
  // A voice that was chosen on another phone may not be installed on this one.
  const selectedVoiceId = voices.find(({id}) => id === voiceSettings.voiceId)?.id ?? null;

  function selectVoice(value: string): void {
    const voiceId = value === DEFAULT_VOICE_VALUE ? null : value;
    updateVoiceSettings({voiceId});
    sampleMutation.mutate(voiceId);
  }

  return (
    <>
      <DropdownField
        label={t('voiceSettings.voice')}
        error={isError ? t('voiceSettings.voicesFailed') : undefined}
        options={[
          {value: DEFAULT_VOICE_VALUE, label: t('voiceSettings.defaultVoice')},
          ...voices.map((voice, index) => ({
            value: voice.id,
            label: formatVoiceLabel(voice, index),
          })),
        ]}
        value={selectedVoiceId ?? DEFAULT_VOICE_VALUE}
        onChange={selectVoice}
      />
      <Notice icon="format-quote-open" tone="neutral" message={sampleText} />
      <Button
        label={t('voiceSettings.playSample')}
        icon="play"
        variant="secondary"
        isCompact
        isLoading={sampleMutation.isPending}
        onPress={() => sampleMutation.mutate(selectedVoiceId)}
      />
    </>
  );
}
