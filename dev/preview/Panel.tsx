import { type ReactElement, useState } from 'react';

import type { PreviewConfig } from './previewConfig';
import { type Switches, useSwitches } from '../browser/switches';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../samples/accounts';
import { stageConflict } from '../samples/stageConflict';

function Switch({ name, label }: { name: keyof Switches; label: string }): ReactElement {
  const isOn = useSwitches((switches) => switches[name]);
  return (
    <label>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={() => useSwitches.setState({ [name]: !isOn })}
      />
      {label}
    </label>
  );
}

/** The browser keeps separate storage for these two host names, so they act as two phones. */
function getOtherPhoneUrl(): string {
  return `http://${location.hostname === 'localhost' ? '127.0.0.1' : 'localhost'}:${location.port}`;
}

export function Panel({ config }: { config: PreviewConfig }): ReactElement {
  const [conflictStatus, setConflictStatus] = useState('');
  const { owner, companion } = SAMPLE_ACCOUNTS;
  return (
    <aside className="panel">
      <h1>Waypurse preview</h1>
      <p>
        Sign in as <code>{owner.email}</code> or as the companion, <code>{companion.email}</code>. Both use{' '}
        <code>{SAMPLE_PASSWORD}</code>.
      </p>
      <a href={getOtherPhoneUrl()} target="_blank" rel="noreferrer">
        Open the other phone
      </a>
      <a href={config.inboxUrl} target="_blank" rel="noreferrer">
        Open the inbox
      </a>

      <h2>Things to try</h2>
      <p>
        Open Japan and tap any figure. Tap the plus, type an amount and tap its rate. Then log one in airplane
        mode.
      </p>
      <Switch name="usesSampleReceipt" label="Scan a sample receipt instead of a file" />
      <button
        onClick={() =>
          stageConflict(config.apiUrl).then(setConflictStatus, (error: Error) =>
            setConflictStatus(error.message),
          )
        }
      >
        Stage a conflict
      </button>
      <p role="status">{conflictStatus}</p>

      <h2>Faults</h2>
      <Switch name="isAirplaneMode" label="Airplane mode" />
      <Switch name="isServerSlow" label="Slow server" />
      <Switch name="isServerFailing" label="Failing server" />
      <Switch name="isSignInExpired" label="Expire the sign-in" />
      <Switch name="isDiskFull" label="Full disk" />

      <h2>Stand-ins</h2>
      <p>
        The screens, SQLite, sync and the server are real. The browser stands in for the keychain, files, the
        date picker, printing and the share sheet. Tesseract reads receipts in place of ML Kit. The map’s
        streets are invented. Rates come from a fixed table unless <code>RATES=banks</code> is set.
      </p>
    </aside>
  );
}
