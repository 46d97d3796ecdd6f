import axios from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';
import { Text } from 'react-native';

/** Requests `url` without a session, as a WebView does, then shows `Loaded <media type>`. */
export function FakeDocumentWebView({ url, onLoad, onFailure }) {
  const [mediaType, setMediaType] = useState(null);

  const handleResponse = useEffectEvent(({ headers }) => {
    setMediaType(headers['content-type'].split(';')[0]);
    onLoad();
  });
  const handleError = useEffectEvent((error) => {
    if (!axios.isCancel(error)) onFailure(error.status === 410 ? 'expired' : 'failed');
  });

  useEffect(() => {
    const controller = new AbortController();
    axios.get(url, { proxy: false, signal: controller.signal }).then(handleResponse, handleError);
    return () => controller.abort();
  }, [url]);

  return mediaType && <Text>Loaded {mediaType}</Text>;
}
