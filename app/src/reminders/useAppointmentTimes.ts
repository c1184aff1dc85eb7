import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isActiveAppointment } from '@marea/core';
import { queryClient } from '@api/queryClient';
import { queryKeys } from '@api/queryKeys';
import { fetchAllUpcoming } from '@api/services/booking';
import { usePreference } from '@hooks/diary';
import { useSession } from '@store/session';
import { setFailed } from './deviceState';

const NONE: string[] = [];

async function fetchTimes(): Promise<string[]> {
  return (await fetchAllUpcoming()).filter(isActiveAppointment).map(each => each.starts_at);
}

/** When her appointments start. The device keeps them, so that starting offline cancels nothing. */
export function useAppointmentTimes(wanted: boolean): string[] {
  const [kept, keep] = usePreference('appointment-times', NONE);
  const signedIn = useSession(session => !!session.account);
  const { data } = useQuery(
    {
      queryKey: queryKeys.appointments('times'),
      queryFn: fetchTimes,
      enabled: wanted && signedIn,
      staleTime: 0,
      gcTime: Infinity,
    },
    queryClient,
  );
  useEffect(() => {
    if (data) keep(data).catch(() => setFailed(true));
  }, [data, keep]);
  return data ?? kept;
}
