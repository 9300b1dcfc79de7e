import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { resetBrowserDevice } from '@/dev/browser/browser-disk';
import type { BrowserServices } from '@/dev/browser/browser-services';
import { ControlButton, ControlGroup } from '@/dev/controls/control-widgets';
import { DEFAULT_FREE_BYTES } from '@/dev/fake-disk';
import type { Stores } from '@/stores/create-stores';

const FREE_SPACE_OPTIONS = [
  { label: '24 GB', freeBytes: DEFAULT_FREE_BYTES },
  { label: '500 MB', freeBytes: 500_000_000 },
  { label: 'Disk full', freeBytes: 0 },
];

interface DeviceControlsProps {
  stores: Stores;
  services: BrowserServices;
}

export function DeviceControls({ stores, services }: DeviceControlsProps): ReactElement {
  const isOnline = useStore(stores.network, (state) => state.isDeviceOnline);
  const [selectedFreeBytes, setSelectedFreeBytes] = useState(DEFAULT_FREE_BYTES);

  function selectFreeBytes(freeBytes: number): void {
    Object.assign(services.disk, { freeBytes });
    setSelectedFreeBytes(freeBytes);
  }

  return (
    <>
      <ControlGroup title="Free space">
        {FREE_SPACE_OPTIONS.map(({ label, freeBytes }) => (
          <ControlButton
            key={label}
            label={label}
            isSelected={freeBytes === selectedFreeBytes}
            onPress={() => selectFreeBytes(freeBytes)}
          />
        ))}
      </ControlGroup>
      <ControlGroup title="Device">
        <ControlButton
          label="Airplane mode"
          isSelected={!isOnline}
          onPress={() => services.network.setOnline(!isOnline)}
        />
        <ControlButton label="Reset the device" onPress={resetBrowserDevice} />
      </ControlGroup>
    </>
  );
}
