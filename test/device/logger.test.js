import { logger } from '@services/device/logger';

afterEach(() => jest.restoreAllMocks());

test("writes an error's stack to the console", () => {
  const writeError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('injected fault');

  logger.logError('user action failed', error);

  expect(writeError).toHaveBeenCalledWith('user action failed', error.stack);
});
