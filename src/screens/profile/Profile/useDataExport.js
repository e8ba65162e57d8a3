import { useServices } from '../../../services/useServices';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useExportAccountMutation } from '../api';

/** Returns the submission that fetches the user's data and opens the share sheet with it. */
export function useDataExport() {
  const { sharing } = useServices();
  const [exportAccount] = useExportAccountMutation();

  return useSubmission(async () => {
    const data = await exportAccount().unwrap();
    const fileName = `bilberry-data-${data.exportedAt.slice(0, 10)}.json`;
    await sharing.shareJsonFile({ fileName, json: JSON.stringify(data, null, 2) });
  });
}
