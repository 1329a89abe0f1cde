import type {RecordingOptions} from '../../domain/recording/recording';

/** The props of each control that edits the options of the next recording. */
export interface RecordingOptionProps {
  options: RecordingOptions;
  onChange(changes: Partial<RecordingOptions>): void;
}
