import { useSyncExternalStore } from 'react';
import mark from '../../../src/assets/mark.png';
import { buildDemoEmail, DEMO_MEMBERS } from '../../demo/members';
import { denyPushSwitch, offlineSwitch, phoneNumber } from '../phoneSwitches';
import { CopyButton } from './CopyButton';
import { Inbox } from './Inbox';
import './workbench.css';

const SwitchRow = ({ label, phoneSwitch }) => {
  const isOn = useSyncExternalStore(phoneSwitch.subscribe, phoneSwitch.isOn);
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => phoneSwitch.setOn(event.target.checked)}
      />
    </label>
  );
};

/** The app at phone size, beside the development panel. The frame is narrow, so it loads the app alone. */
export const Workbench = () => (
  <div className="workbench">
    <iframe title={`Phone ${phoneNumber}`} src={window.location.href} />
    <section className="panel" aria-label="Development panel">
      <h1>
        <img src={mark} alt="" /> Phone {phoneNumber}
      </h1>
      <SwitchRow label="Offline" phoneSwitch={offlineSwitch} />
      <SwitchRow
        label="Deny notifications (after a reload)"
        phoneSwitch={denyPushSwitch}
      />
      <a className="row" href={`?phone=${phoneNumber + 1}`} target="_blank">
        Open another phone
      </a>
      <h2>Mail inbox</h2>
      <Inbox />
      <h2>Demo members</h2>
      <ul className="members">
        {Object.entries(DEMO_MEMBERS).map(([key, { displayName, role }]) => (
          <li key={key} className="row">
            {role ? `${displayName} (${role})` : displayName}
            <CopyButton text={buildDemoEmail(key)} />
          </li>
        ))}
      </ul>
    </section>
  </div>
);
