import { useFocusEffect } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import type { Applicant, Appointment, AppointmentFilter, Professional, Slot } from '@marea/core';
import { queryKeys } from '@api/queryKeys';
import * as service from '@api/services/booking';
import { type Pages, usePages } from './usePages';

const LOOK_AGAIN_MS = 10_000;

export function useDirectory(search: service.DirectorySearch): Pages<Professional> {
  return usePages(queryKeys.professionals('directory', search), cursor =>
    service.fetchDirectory(search, cursor),
  );
}

export function useCities(): UseQueryResult<string[]> {
  return useQuery({ queryKey: queryKeys.professionals('cities'), queryFn: service.fetchCities });
}

export function useProfessional(id: string): UseQueryResult<Professional> {
  return useQuery({
    queryKey: queryKeys.professionals('one', id),
    queryFn: () => service.fetchProfessional(id),
  });
}

export function useOwnProfessional(): UseQueryResult<Professional | null> {
  return useQuery({
    queryKey: queryKeys.professionals('own'),
    queryFn: service.fetchOwnProfessional,
    staleTime: 0,
  });
}

export function useApplicants(approved: boolean): Pages<Applicant> {
  return usePages(queryKeys.professionals('applicants', approved), cursor =>
    service.fetchApplicants(approved, cursor),
  );
}

export function useOpenSlots(professionalId: string): Pages<Slot> {
  return usePages(queryKeys.slots('open', professionalId), cursor =>
    service.fetchOpenSlots(professionalId, cursor),
  );
}

export function useOwnSlots(): Pages<Slot> {
  return usePages(queryKeys.slots('own'), service.fetchOwnSlots);
}

/** The other party may answer at any time, so the list looks again while it is on screen. */
export function useAppointments(filter: AppointmentFilter): Pages<Appointment> {
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => {
        if (AppState.currentState !== 'active') return;
        void client.invalidateQueries(
          { queryKey: queryKeys.appointments() },
          { cancelRefetch: false },
        );
      }, LOOK_AGAIN_MS);
      return () => clearInterval(timer);
    }, [client]),
  );
  return usePages(queryKeys.appointments('list', filter), cursor =>
    service.fetchAppointments(filter, cursor),
  );
}

/** Fetches the lists anew after a refusal too, which usually means that they are out of date. */
export function useBookingChange<Input, Output>(
  change: (input: Input) => Promise<Output>,
): UseMutationResult<Output, Error, Input> {
  const client = useQueryClient();
  const lists = [queryKeys.professionals(), queryKeys.slots(), queryKeys.appointments()];
  return useMutation({
    mutationFn: change,
    onSettled: () => lists.forEach(queryKey => void client.invalidateQueries({ queryKey })),
  });
}
