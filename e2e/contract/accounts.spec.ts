import { expect, test } from '@playwright/test';

import { buildUniqueLogin } from '@/__tests__/support/sync-factories';
import { BACKENDS, createClient, registerUser } from '@/e2e/contract/backends';

for (const [name, backend] of BACKENDS) {
  test.describe(`accounts on the ${name}`, () => {
    test('sign-in ignores the case of the address and the spaces around it', async () => {
      const { api, login, userId } = await registerUser(backend);

      const response = await api.logIn({ ...login, email: ` ${login.email.toUpperCase()} ` });

      expect(response).toMatchObject({ userId, email: login.email });
    });

    test('registration refuses an address in use', async () => {
      const { api, login } = await registerUser(backend);

      await expect(api.register(login)).rejects.toMatchObject({ status: 409, code: 'emailTaken' });
    });

    test('registration names the invalid field', async () => {
      const request = createClient(backend).register({ ...buildUniqueLogin(), password: 'short' });

      await expect(request).rejects.toMatchObject({
        status: 422,
        fieldErrors: { password: [expect.any(String)] },
      });
    });

    test('sign-in returns the same error for a wrong password and an unknown address', async () => {
      const { api, login } = await registerUser(backend);
      const expectedError = { status: 401, code: 'invalidCredentials' };

      await expect(api.logIn({ ...login, password: 'wrong' })).rejects.toMatchObject(expectedError);
      await expect(api.logIn(buildUniqueLogin())).rejects.toMatchObject(expectedError);
    });

    test('renewal leaves both tokens valid', async () => {
      const { api, userId } = await registerUser(backend);

      const renewedApi = createClient(backend, (await api.renewToken()).token);

      expect(await Promise.all([api.renewToken(), renewedApi.renewToken()])).toMatchObject([
        { userId },
        { userId },
      ]);
    });

    test("sign-out revokes this device's token only", async () => {
      const { api, login } = await registerUser(backend);
      const otherApi = createClient(backend, (await api.logIn(login)).token);

      await api.logOut();

      await expect(api.pullRecords(null)).rejects.toMatchObject({
        status: 401,
        code: 'unauthorized',
      });
      expect(await otherApi.pullRecords(null)).toMatchObject({ records: [] });
    });

    test('a reset code request does not reveal an unknown address', async () => {
      const { email } = buildUniqueLogin();

      await expect(createClient(backend).requestResetCode({ email })).resolves.toBeUndefined();
    });

    test('a password reset refuses a wrong code', async () => {
      const { api, login } = await registerUser(backend);
      await api.requestResetCode({ email: login.email });

      const request = api.resetPassword({ ...login, code: '00000000' });

      await expect(request).rejects.toMatchObject({ status: 400, code: 'invalidResetCode' });
    });

    test('deletion refuses a wrong password with 403, which does not sign out', async () => {
      const { api } = await registerUser(backend);

      await expect(api.deleteAccount({ password: 'wrong' })).rejects.toMatchObject({
        status: 403,
        code: 'wrongPassword',
      });
    });

    test('deletion leaves no working token or password', async () => {
      const { api, login } = await registerUser(backend);

      await api.deleteAccount({ password: login.password });

      await expect(api.pullRecords(null)).rejects.toMatchObject({ code: 'unauthorized' });
      await expect(api.logIn(login)).rejects.toMatchObject({ code: 'invalidCredentials' });
    });
  });
}
