import {useServices} from '../context/ServicesContext';
import {useServerMutation} from './serverQueries';

/** Takes {dailyEmailEnabled} or {language}, the language of this operator's emails. */
export function useUpdateProfile() {
  const {session} = useServices();
  return useServerMutation({
    request: (api, changes) => api.patch('/me', {body: changes}),
    onSuccess: session.updateOperator,
  });
}
