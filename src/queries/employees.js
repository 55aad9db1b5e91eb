import {usePlatform} from '../context/ServicesContext';
import {useSaveRecord} from './records';
import {
  usePagedList,
  useServerImage,
  useServerMutation,
  useServerQuery,
} from './serverQueries';

const ENROLMENT_TIMEOUT_MS = 60_000;

const EMPLOYEE_KEYS = [['employees'], ['overview']];

function buildPathParams(id) {
  return {params: {path: {id}}};
}

/** `filters` are {q, active, hasFace}, each optional. */
export function useEmployees(filters) {
  return usePagedList({
    queryKey: ['employees', 'list'],
    path: '/employees',
    query: filters,
  });
}

export function useEmployee(id) {
  return useServerQuery({
    queryKey: ['employees', 'detail', id],
    request: api => api.get('/employees/{id}', buildPathParams(id)),
  });
}

export function useReferencePhoto({id, hasFace}) {
  return useServerImage(hasFace ? `/employees/${id}/photo` : null);
}

export function useFaceConsent(id) {
  return useServerQuery({
    queryKey: ['employees', 'consent', id],
    request: api => api.get('/employees/{id}/consent', buildPathParams(id)),
    gcTime: 0,
  });
}

export function useCreateEmployee() {
  return useSaveRecord('employees');
}

export function useUpdateEmployee(id) {
  return useSaveRecord('employees', id);
}

export function useEraseEmployee(id) {
  return useServerMutation({
    request: api => api.delete('/employees/{id}', buildPathParams(id)),
    invalidates: [...EMPLOYEE_KEYS, ['assignments'], ['movements']],
  });
}

/** `mutate({photos: [{uri}], signatureBase64, consentText})` */
export function useEnrolFace(id) {
  const {files} = usePlatform();

  async function uploadEnrolment(api, {photos, signatureBase64, consentText}) {
    const signatureUri = await files.writeTemporary(
      'consent.png',
      signatureBase64,
    );
    try {
      const body = await api.createFormData([
        ...photos.map(({uri}) => [
          'images',
          {uri, name: 'face.jpg', type: 'image/jpeg'},
        ]),
        [
          'consentSignature',
          {uri: signatureUri, name: 'consent.png', type: 'image/png'},
        ],
        ['consentText', consentText],
      ]);
      return await api.put('/employees/{id}/face', {
        ...buildPathParams(id),
        body,
        timeoutMs: ENROLMENT_TIMEOUT_MS,
      });
    } finally {
      await files.discardTemporary(signatureUri);
    }
  }

  return useServerMutation({
    request: uploadEnrolment,
    invalidates: EMPLOYEE_KEYS,
    gcTime: 0,
  });
}

export function useWithdrawConsent(id) {
  return useServerMutation({
    request: api => api.delete('/employees/{id}/face', buildPathParams(id)),
    invalidates: EMPLOYEE_KEYS,
  });
}
