import {useStore} from 'zustand';

import {type PanelProps, PanelSection} from './controls';

export function OutputSection({phone: {adapters}}: PanelProps) {
  const {spokenTexts} = useStore(adapters.speech.store);
  const {sharedText, copiedText} = useStore(adapters.sharing.store);
  return (
    <PanelSection title="Spoken cues and sharing">
      {spokenTexts.length === 0 && <p>Nothing has been spoken yet.</p>}
      <ol reversed>{spokenTexts.map((text, index) => <li key={index}>{text}</li>).reverse()}</ol>
      {sharedText && <p>Shared: {sharedText}</p>}
      {copiedText && <p>Copied: {copiedText}</p>}
    </PanelSection>
  );
}
