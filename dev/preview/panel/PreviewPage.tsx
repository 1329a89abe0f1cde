import './panel.css';

import {useEffect, useRef, useState} from 'react';

import type {PreviewPhone} from '../previewPhone';
import {WatchPreview} from '../watch/WatchPreview';
import {BillingSection} from './BillingSection';
import {ConnectionsSection} from './ConnectionsSection';
import {MailSection} from './MailSection';
import {OutputSection} from './OutputSection';
import {PermissionsSection, PhoneSection} from './phoneSections';
import {PushSection} from './PushSection';
import {ReplaySection} from './ReplaySection';

export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PreviewPhone>();

  useEffect(() => {
    const connectPhone = (): void => setPhone(frameRef.current?.contentWindow?.phone);
    window.addEventListener('message', connectPhone);
    return () => window.removeEventListener('message', connectPhone);
  }, []);

  return (
    <main className="preview-page">
      {phone && <WatchPreview phone={phone} />}
      <div className="phone-frame">
        <iframe ref={frameRef} title="Waypace" src={`${window.location.pathname}?framed`} />
      </div>
      <aside className="control-panel">
        {phone && (
          <>
            <PhoneSection phone={phone} />
            <MailSection phone={phone} />
            <ReplaySection phone={phone} />
            <OutputSection phone={phone} />
            <PermissionsSection phone={phone} />
            <BillingSection phone={phone} />
            <ConnectionsSection phone={phone} />
            <PushSection phone={phone} />
          </>
        )}
      </aside>
    </main>
  );
}
