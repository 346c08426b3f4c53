import type { ReactElement } from 'react';

import { accounts, SAMPLE_PASSWORD } from '../../sampleData/accounts';
import logoUrl from '../favicon.svg';
import { CameraImagePicker } from '../simulator/CameraImagePicker';
import { DeviceSwitches } from '../simulator/DeviceSwitches';
import { CopyableValue } from './CopyableValue';

export function ControlPanel(): ReactElement {
  return (
    <aside className="controls control-panel">
      <header>
        <img src={logoUrl} alt="" width={40} height={40} />
        <div>
          <h1>Tagbeam</h1>
          <p>Browser preview of the phone app</p>
        </div>
      </header>

      <section>
        <h2>Test logins</h2>
        {Object.values(accounts).map(({ email, description }) => (
          <CopyableValue key={email} value={email} description={description} />
        ))}
        <CopyableValue value={SAMPLE_PASSWORD} description="The password of each login" />
      </section>

      <section>
        <h2>Phone</h2>
        <DeviceSwitches />
      </section>

      <section>
        <h2>Camera</h2>
        <p>Open the Scan tab, then show the camera a label.</p>
        <CameraImagePicker />
      </section>
    </aside>
  );
}
