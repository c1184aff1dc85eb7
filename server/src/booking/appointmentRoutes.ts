import {
  appointmentChangeSchema,
  appointmentFilterSchema,
  appointmentSchema,
  idSchema,
  newAppointmentSchema,
  pageSchema,
} from '@marea/core';
import * as z from 'zod';
import { pageQuerySchema } from '../http/paging';
import type { Routes } from '../subject';
import { listAppointments } from './appointmentLists';
import { bookSlot, changeAppointment } from './appointments';

export const appointmentRoutes: Routes = async app => {
  const response = { 200: appointmentSchema };

  app.get(
    '/appointments',
    {
      schema: {
        summary: 'List the appointments that involve you',
        querystring: appointmentFilterSchema.extend(pageQuerySchema.shape),
        response: { 200: pageSchema(appointmentSchema) },
      },
    },
    ({ caller, query }) => listAppointments(caller.db, query, query.cursor),
  );

  app.post(
    '/appointments',
    { schema: { summary: 'Book a slot', body: newAppointmentSchema, response } },
    async ({ caller, body }) => bookSlot(await caller.asServer(), caller.id, body),
  );

  app.patch(
    '/appointments/:id',
    {
      schema: {
        summary: 'Confirm, decline or cancel an appointment',
        params: z.object({ id: idSchema }),
        body: appointmentChangeSchema,
        response,
      },
    },
    async ({ caller, params, body }) =>
      changeAppointment(await caller.asServer(), caller.id, params.id, body.status),
  );
};
