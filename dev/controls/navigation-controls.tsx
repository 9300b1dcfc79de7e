import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ControlButton, ControlGroup, ControlText } from '@/dev/controls/control-widgets';
import type { FakeLocation } from '@/dev/fake-location';
import type { FakeNotifier } from '@/dev/fake-notifier';
import { createHikeSimulation, type SignalQuality } from '@/dev/hike-simulation';
import type { LocationAccess } from '@/services/location';
import type { Stores } from '@/stores/create-stores';

const SPEED_OPTIONS = { Stand: 0, 'Walk 1×': 1, 'Walk 30×': 30, 'Walk 300×': 300 };
const OFFSET_OPTIONS = { 'On the route': 0, 'Leave the route': 150, 'Far from the route': 3000 };
const SIGNAL_OPTIONS: Record<string, SignalQuality> = {
  'Good GPS': 'good',
  'Weak GPS': 'weak',
  'No GPS': 'none',
};
const ACCESS_OPTIONS: Record<string, LocationAccess> = {
  'Allow location': 'granted',
  'Deny location': 'denied',
  'Approximate location': 'approximate',
  'Services off': 'servicesOff',
};
const VISIBLE_NOTIFICATION_COUNT = 3;

interface NavigationControlsProps {
  stores: Stores;
  location: FakeLocation;
  notifier: FakeNotifier;
}

interface OptionButtonsProps<Value> {
  options: Record<string, Value>;
  value: Value;
  onSelect: (value: Value) => void;
}

function OptionButtons<Value>({
  options,
  value,
  onSelect,
}: OptionButtonsProps<Value>): ReactElement[] {
  return Object.entries(options).map(([label, option]) => (
    <ControlButton
      key={label}
      label={label}
      isSelected={option === value}
      onPress={() => onSelect(option)}
    />
  ));
}

export function NavigationControls({
  stores,
  location,
  notifier,
}: NavigationControlsProps): ReactElement {
  const [simulation] = useState(() => createHikeSimulation(stores, location));
  const { speedFactor, signal, offsetM, run, setSpeed, setOffset, skipAhead } =
    useStore(simulation);
  const locationAccess = useStore(location.state, (state) => state.access);
  const { access: notificationAccess, history } = useStore(notifier.state);

  useEffect(run, [run]);

  function setLocationAccess(access: LocationAccess): void {
    location.setAccess(access);
    void stores.recording.getState().refreshAccess();
  }

  function toggleNotificationAccess(): void {
    notifier.setAccess(notificationAccess === 'denied' ? 'granted' : 'denied');
    void stores.recording.getState().refreshAccess();
  }

  return (
    <>
      <ControlGroup title="Hiker (after Start in Navigate)">
        <OptionButtons options={SPEED_OPTIONS} value={speedFactor} onSelect={setSpeed} />
        <ControlButton label="Skip 2 km" onPress={() => skipAhead(2)} />
        <ControlButton label="Skip to the end of the day" onPress={() => skipAhead(Infinity)} />
        <OptionButtons options={OFFSET_OPTIONS} value={offsetM} onSelect={setOffset} />
      </ControlGroup>
      <ControlGroup title="GPS signal">
        <OptionButtons
          options={SIGNAL_OPTIONS}
          value={signal}
          onSelect={(quality) => simulation.setState({ signal: quality })}
        />
      </ControlGroup>
      <ControlGroup title="Location access">
        <OptionButtons
          options={ACCESS_OPTIONS}
          value={locationAccess}
          onSelect={setLocationAccess}
        />
      </ControlGroup>
      <ControlGroup title={`Notifications (${history.length})`}>
        <ControlButton
          label="Deny notifications"
          isSelected={notificationAccess === 'denied'}
          onPress={toggleNotificationAccess}
        />
        {history.slice(-VISIBLE_NOTIFICATION_COUNT).map(({ title, body }, index) => (
          <ControlText key={index}>{`${title}: ${body}`}</ControlText>
        ))}
      </ControlGroup>
    </>
  );
}
