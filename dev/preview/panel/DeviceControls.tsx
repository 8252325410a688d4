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

type CheckboxProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={({ target }) => onChange(target.checked)}
      />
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
      <Checkbox
        label="Airplane mode"
        isChecked={!deviceState.isOnline}
        onChange={(isChecked) => device.setState({ isOnline: !isChecked })}
      />
      <Checkbox
        label="On-device speech"
        isChecked={deviceState.hasSpeechRecognizer}
        onChange={(isChecked) => device.setState({ hasSpeechRecognizer: isChecked })}
      />
      <Checkbox
        label="System translator"
        isChecked={deviceState.hasSystemTranslator}
        onChange={(isChecked) => device.setState({ hasSystemTranslator: isChecked })}
      />
      <Checkbox
        label="Read a photo’s text"
        isChecked={readsPhotoText}
        onChange={(isChecked) => controls.setState({ readsPhotoText: isChecked })}
      />
      <Checkbox
        label="Send recognized text"
        isChecked={sendsTextLines}
        onChange={(isChecked) => controls.setState({ sendsTextLines: isChecked })}
      />
      <Checkbox
        label="Large text"
        isChecked={fontScale > 1}
        onChange={(isChecked) => controls.setState({ fontScale: isChecked ? 2 : 1 })}
      />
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
