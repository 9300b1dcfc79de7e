import { fireEvent, screen } from '@testing-library/react-native';

import { createDevice, failRequest } from '@/__tests__/support/device';
import { renderApp } from '@/__tests__/support/render-app';
import { buildId, buildRouteDetail } from '@/__tests__/support/route-factories';
import { pressButton, pressByRole } from '@/__tests__/support/screen-actions';
import { createSignedInDevice, getPlanTitles, savePlan } from '@/__tests__/support/sync-devices';
import { FIRST_LOGIN } from '@/__tests__/support/sync-factories';
import { HttpError } from '@/dev/backend/http-error';

async function submitForm(buttonName: string, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
  await pressButton(buttonName);
}

/** Opens a form as a guest, on a backend where `FIRST_LOGIN` has an account. */
async function openForm(buttonName: 'Sign in' | 'Create account') {
  const device = await renderApp('/profile');
  device.services.backend.createUser(FIRST_LOGIN);
  await pressButton(buttonName);
  return device;
}

describe('acceptance 11: a guest’s plans reach a second device', () => {
  it('lists both plans after signing in there', async () => {
    const routeDetails = [buildRouteDetail()];
    const phone = await createDevice({ routeDetails });
    await savePlan(phone, { title: 'August huts' });
    await savePlan(phone, { title: 'Spring forest' }, buildId(3));
    await renderApp('/profile', phone);
    await pressButton('Create account');
    await submitForm('Create account', {
      Email: FIRST_LOGIN.email,
      Password: FIRST_LOGIN.password,
    });
    await screen.findByText('Up to date');
    screen.unmount();

    await renderApp(
      '/profile',
      await createDevice({ routeDetails, backend: phone.services.backend }),
    );
    await pressButton('Sign in');
    await submitForm('Sign in', { Email: FIRST_LOGIN.email, Password: FIRST_LOGIN.password });
    await pressByRole('tab', 'Plans');

    expect(await screen.findByText('August huts')).toBeOnTheScreen();
    expect(screen.getByText('Spring forest')).toBeOnTheScreen();
  });
});

describe('sign in', () => {
  it('accepts an address with capitals and surrounding spaces', async () => {
    await openForm('Sign in');

    await submitForm('Sign in', { Email: ' First@Example.com ', Password: FIRST_LOGIN.password });

    expect(await screen.findByText('first@example.com')).toBeOnTheScreen();
  });

  it('explains a wrong password and keeps the address', async () => {
    await openForm('Sign in');

    await submitForm('Sign in', { Email: FIRST_LOGIN.email, Password: 'wrong' });

    expect(screen.getByText('That email and password don’t match.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('first@example.com');
  });

  it('warns that a different account hides the last account’s plans', async () => {
    const device = await createSignedInDevice();
    await device.stores.account.getState().signOut();
    await renderApp('/account/sign-in', device);

    fireEvent.changeText(screen.getByLabelText('Email'), 'second@example.com');

    expect(await screen.findByText(/belong to first@example.com/)).toBeOnTheScreen();
  });

  it.each([
    ['an unreachable server', failRequest, /Can’t reach Hutline/],
    ['a rate limit', () => new HttpError(429, 'rateLimited'), /Too many attempts/],
  ])('explains %s', async (_cause, interceptor, expectedMessage) => {
    const { services } = await openForm('Sign in');
    services.backend.setInterceptor(interceptor);

    await submitForm('Sign in', { Email: FIRST_LOGIN.email, Password: FIRST_LOGIN.password });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('create account', () => {
  it('shows an error beside each invalid field and sends nothing', async () => {
    const { services } = await openForm('Create account');

    await submitForm('Create account', { Email: 'first@', Password: 'short' });

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(services.backend.requestLog).toEqual([]);
  });

  it('carries an address in use over to the sign-in form', async () => {
    await openForm('Create account');
    await submitForm('Create account', {
      Email: FIRST_LOGIN.email,
      Password: FIRST_LOGIN.password,
    });
    expect(screen.getByText(/already has an account/)).toBeOnTheScreen();

    await pressButton('Sign in');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('first@example.com');
  });
});

describe('reset password', () => {
  async function requestCode() {
    const { services } = await openForm('Sign in');
    await submitForm('Forgot password?', { Email: FIRST_LOGIN.email });
    await pressButton('Send code');
    return services.backend.getResetCode(FIRST_LOGIN.email);
  }

  it('signs in with a pasted code and returns to Profile', async () => {
    const code = await requestCode();

    await submitForm('Save and sign in', {
      '8-digit code': ` ${code} `,
      'New password': 'new-password',
    });

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  it('explains a wrong code', async () => {
    await requestCode();

    await submitForm('Save and sign in', {
      '8-digit code': '00000000',
      'New password': 'new-password',
    });

    expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  });
});

describe('delete account', () => {
  async function openDeletion() {
    const device = await createSignedInDevice();
    await savePlan(device, { title: 'August huts' });
    await device.stores.sync.getState().syncNow();
    await renderApp('/profile', device);
    await pressButton('Delete account');
    return device;
  }

  it('keeps the session after a wrong password', async () => {
    const { stores } = await openDeletion();

    await submitForm('Delete my account', { Password: 'wrong' });

    expect(screen.getByText('That isn’t your password.')).toBeOnTheScreen();
    expect(stores.account.getState().session?.email).toBe('first@example.com');
  });

  it.each([
    [/Keep them/, ['August huts']],
    [/Erase them/, []],
  ])('returns to the guest profile after %s', async (choice, expectedTitles) => {
    const device = await openDeletion();
    await pressByRole('radio', choice);

    await submitForm('Delete my account', { Password: FIRST_LOGIN.password });

    expect(await screen.findByText('Take your treks with you')).toBeOnTheScreen();
    expect(getPlanTitles(device)).toEqual(expectedTitles);
  });
});
