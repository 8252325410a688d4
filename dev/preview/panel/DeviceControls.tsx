import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { PermissionName } from '@/services/system';

import { API_STUB_MODES } from '@dev/api-stub/apiStub';
import { setPermission } from '@dev/fakes/device';
import { apiStub, controls, device } from '../previewState';
import { SAMPLE_KINDS, type SampleName } from '../samples';
import { shareFiles } from '../standIns/incomingShares';

const REAL_SERVER = 'off (real server)';

type SelectProps<Value> = {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange: (value: Value) => void;
};

function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function DeviceControls(): ReactNode {
  const deviceState = useStore(device);
  const { sample, usesApiStub, fontScale, readsPhotoText, sendsTextLines } = useStore(controls);
  const { mode } = useStore(apiStub);

  function selectSample(newSample: SampleName): void {
    controls.setState({ sample: newSample });
    apiStub.setState({ kind: SAMPLE_KINDS[newSample] });
  }

  function selectApiMode(newMode: typeof mode | typeof REAL_SERVER): void {
    controls.setState({ usesApiStub: newMode !== REAL_SERVER });
    if (newMode !== REAL_SERVER) apiStub.setState({ mode: newMode, kind: SAMPLE_KINDS[sample] });
  }

  return (
    <>
      <Select
        label="Camera sample"
        value={sample}
        options={Object.keys(SAMPLE_KINDS) as SampleName[]}
        onChange={selectSample}
      />
      <label>
        Share to Inkhop
        <input
          type="file"
          multiple
          onChange={({ target }) => {
            shareFiles([...(target.files ?? [])]);
            target.value = '';
          }}
        />
      </label>
      <label>
        Airplane mode
        <input
          type="checkbox"
          checked={!deviceState.isOnline}
          onChange={({ target }) => device.setState({ isOnline: !target.checked })}
        />
      </label>
      <label>
        On-device speech
        <input
          type="checkbox"
          checked={deviceState.hasSpeechRecognizer}
          onChange={({ target }) => device.setState({ hasSpeechRecognizer: target.checked })}
        />
      </label>
      <label>
        System translator
        <input
          type="checkbox"
          checked={deviceState.hasSystemTranslator}
          onChange={({ target }) => device.setState({ hasSystemTranslator: target.checked })}
        />
      </label>
      <label>
        Read a photo’s text
        <input
          type="checkbox"
          checked={readsPhotoText}
          onChange={({ target }) => controls.setState({ readsPhotoText: target.checked })}
        />
      </label>
      <label>
        Send recognized text
        <input
          type="checkbox"
          checked={sendsTextLines}
          onChange={({ target }) => controls.setState({ sendsTextLines: target.checked })}
        />
      </label>
      <label>
        Large text
        <input
          type="checkbox"
          checked={fontScale > 1}
          onChange={({ target }) => controls.setState({ fontScale: target.checked ? 2 : 1 })}
        />
      </label>
      <label>
        Fixed clock
        <input
          type="datetime-local"
          value={deviceState.fixedTime ?? ''}
          onChange={({ target }) => device.setState({ fixedTime: target.value || null })}
        />
      </label>
      <Select
        label="API stub"
        value={usesApiStub ? mode : REAL_SERVER}
        options={[REAL_SERVER, ...API_STUB_MODES]}
        onChange={selectApiMode}
      />
      <Select
        label="Billing outcome"
        value={deviceState.billingOutcome}
        options={['succeed', 'cancel', 'fail', 'expire', 'unavailable']}
        onChange={(billingOutcome) => device.setState({ billingOutcome })}
      />
      <Select
        label="Wi-Fi outcome"
        value={deviceState.wifiJoinResult}
        options={['joined', 'saved', 'failed', 'unsupported']}
        onChange={(wifiJoinResult) => device.setState({ wifiJoinResult })}
      />
      <h2>Permissions</h2>
      {Object.entries(deviceState.permissions).map(([name, status]) => (
        <Select
          key={name}
          label={`Access to ${name}`}
          value={status}
          options={['undetermined', 'granted', 'denied']}
          onChange={(newStatus) => setPermission(device, name as PermissionName, newStatus)}
        />
      ))}
    </>
  );
}
