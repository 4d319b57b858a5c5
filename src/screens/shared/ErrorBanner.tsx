import { Banner } from '@/components/composites/Banner';
import { useErrorMessage } from '@/hooks/useErrorMessage';

/** Explains a failed request. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  const getErrorMessage = useErrorMessage();
  return error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null;
}
