import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeDevice } from '@dev/testing/fake-device';

import { AdaptersContext } from './adapters';
import { usePermission } from './use-permission';

function createWrapper(device) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  return function Wrapper({ children }) {
    return (
      <AdaptersContext value={device}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </AdaptersContext>
    );
  };
}

it('shares the result of a request with other callers', async () => {
  const wrapper = createWrapper(createFakeDevice({ location: 'undetermined' }));
  const requester = renderHook(() => usePermission('location'), { wrapper });
  const observer = renderHook(() => usePermission('location'), { wrapper });
  await waitFor(() => expect(observer.result.current.status).toBe('undetermined'));

  await act(() => requester.result.current.requestPermission());

  await waitFor(() => expect(observer.result.current.status).toBe('granted'));
});

it('reads the status again when the app returns to the foreground', async () => {
  const device = createFakeDevice({ photos: 'blocked' });
  const { result } = renderHook(() => usePermission('photos'), { wrapper: createWrapper(device) });
  await waitFor(() => expect(result.current.status).toBe('blocked'));
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  device.permissions.statuses.photos = 'granted';

  act(() => emitAppState('active'));

  await waitFor(() => expect(result.current.status).toBe('granted'));
});
