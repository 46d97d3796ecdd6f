import { useServices } from './use-services';

/** Returns a function that opens a `tel:`, `sms:` or `mailto:` URL in the app that handles it. */
export function useOpenUrl(): (url: string) => void {
  const { adapters, feedback } = useServices();
  return (url) => {
    adapters.linking
      .openUrl(url)
      .catch(() =>
        feedback.showToast({ tone: 'error', message: 'No app on this device can do this.' }),
      );
  };
}
