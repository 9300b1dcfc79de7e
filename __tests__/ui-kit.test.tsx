import { act, fireEventAsync, render, screen } from '@testing-library/react-native';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { createDevice } from '@/__tests__/support/device';
import { advanceTime, pressButton } from '@/__tests__/support/screen-actions';
import { AppProviders } from '@/components/shell/app-providers';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { ModalSheetProvider } from '@/components/ui/modal-sheet-provider';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Stepper } from '@/components/ui/stepper';
import { TextField } from '@/components/ui/text-field';
import { TextPromptSheet } from '@/components/ui/text-prompt-sheet';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function renderControl(control: ReactElement) {
  const { stores, services } = await createDevice();
  const platformComponents = { PlatformMap: null, DatePicker: () => null };
  render(
    <AppProviders dependencies={{ stores, platformComponents }}>
      <ModalSheetProvider>{control}</ModalSheetProvider>
    </AppProviders>,
  );
  return services;
}

describe('Button', () => {
  it.each(['isBusy', 'isDisabled'])('ignores a press while %s', async (propName) => {
    const onPress = jest.fn();
    await renderControl(<Button label="Send" onPress={onPress} {...{ [propName]: true }} />);

    await pressButton('Send');

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('native roles', () => {
  const isIos = Platform.OS === 'ios';

  function renderSegments(optionRole: 'tab' | 'radio') {
    const options = [{ value: 1, label: 'Stages' }];
    return renderControl(
      <SegmentedControl
        label="Section"
        {...{ optionRole, options }}
        value={1}
        onChange={jest.fn()}
      />,
    );
  }

  it('makes a tab a selected button on iOS', async () => {
    await renderSegments('tab');

    expect(screen.getByRole(isIos ? 'button' : 'tab', { selected: true })).toBeOnTheScreen();
  });

  it('makes a tab list a tab bar on iOS', async () => {
    await renderSegments('tab');

    const { role, accessibilityRole } = screen.getByLabelText('Section').props;
    expect(role ?? accessibilityRole).toBe(isIos ? 'tabbar' : 'tablist');
  });

  it('keeps a radio group from being flattened', async () => {
    await renderSegments('radio');

    expect(screen.getByLabelText('Section')).toHaveProp('collapsable', false);
  });

  it('makes a search box a search field on iOS', async () => {
    await renderControl(<TextField label="Search" role="searchbox" />);

    expect(screen.getByRole(isIos ? 'search' : 'searchbox')).toBeOnTheScreen();
  });
});

describe('Stepper', () => {
  it('clamps a step to max', async () => {
    const onChange = jest.fn();
    await renderControl(
      <Stepper label="Limit" value={9} step={5} min={0} max={10} onChange={onChange} />,
    );

    await pressButton('Increase: Limit');

    expect(onChange).toHaveBeenCalledWith(10);
  });
});

describe('screen reader announcements', () => {
  it.each([
    ['a field error', <TextField key="field" label="Name" error="Too long" />, [['Too long']]],
    ['an alert', <Banner key="alert" tone="danger" title="Off route" />, [['Off route']]],
    ['no note', <Banner key="note" role="note" message="Confirm dates" />, []],
  ])('announces %s', async (_name, control, expectedCalls) => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await renderControl(control);

    expect(announce.mock.calls).toEqual(expectedCalls);
  });
});

describe('a ModalSheet replaced by another while open', () => {
  function SheetSequence({ onClose }: { onClose: () => void }) {
    const [title, setTitle] = useState('First');
    return (
      <ModalSheet key={title} isOpen title={title} onClose={onClose}>
        <Button label="Next" onPress={() => setTitle('Second')} />
      </ModalSheet>
    );
  }

  it('does not call the shared onClose from its closing animation', async () => {
    const onClose = jest.fn();
    await renderControl(<SheetSequence onClose={onClose} />);
    const { onAnimate } = screen.UNSAFE_getByProps({ keyboardBlurBehavior: 'restore' }).props;
    await pressButton('Next');

    onAnimate(0, -1);

    expect(onClose).not.toHaveBeenCalled();
  });

  it('unmounts although it never had a layout', async () => {
    await renderControl(<SheetSequence onClose={jest.fn()} />);

    await pressButton('Next');
    await advanceTime(500);

    expect(screen.queryByText('First', { includeHiddenElements: true })).toBeNull();
  });
});

describe('TextPromptSheet', () => {
  function RenamePrompt({ onSubmit }: Pick<ComponentProps<typeof TextPromptSheet>, 'onSubmit'>) {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <TextPromptSheet
          isOpen={isOpen}
          title="Rename"
          label="Name"
          initialValue="Old"
          maxLength={20}
          onSubmit={onSubmit}
          onClose={() => setIsOpen(false)}
        />
      </>
    );
  }

  async function enterName(text: string, onSubmit = jest.fn()) {
    const { dialogs } = await renderControl(<RenamePrompt onSubmit={onSubmit} />);
    await pressButton('Open');
    await fireEventAsync.changeText(screen.getByLabelText('Name'), text);
    return { onSubmit, dialogs };
  }

  it('submits trimmed text', async () => {
    const { onSubmit } = await enterName('  New ');

    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith('New');
  });

  it('rejects blank text', async () => {
    const { onSubmit } = await enterName('  ');

    await pressButton('Save');

    expect(screen.getByText('This can’t be empty.')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('keeps the text when saving fails', async () => {
    await enterName('New', jest.fn().mockResolvedValue(false));

    await pressButton('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('New');
  });

  it('keeps the text when the hiker declines to discard it', async () => {
    const { dialogs } = await enterName('New');
    dialogs.response = false;

    await pressButton('Close');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('New');
  });

  it('starts from initialValue on each opening', async () => {
    await enterName('New');
    await pressButton('Close');

    await pressButton('Open');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Old');
  });

  it('hides the screen behind it from screen readers', async () => {
    await enterName('New');

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('closes on the back button', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await enterName('Old');

      await act(async () =>
        addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
      );

      expect(screen.queryByLabelText('Name')).toBeNull();
    });
  }
});
