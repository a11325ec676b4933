import { z } from 'zod';
import { defineCommand, type Command, type Scene } from '../changes/command';
import { idField } from '../core/fields';
import type { ServiceOrder } from './records';

export const onOrder = z.object({ orderId: idField });

interface OrderCommand<Schema extends z.ZodType> extends Omit<
  Command<'orders', Schema>,
  'subject' | 'creates' | 'decide'
> {
  decide(order: ServiceOrder, input: z.output<Schema>, scene: Scene): unknown;
}

/** A command on an existing order, which its decision is handed. */
export const orderCommand = <Schema extends z.ZodType<{ orderId: string }>>({
  decide,
  ...command
}: OrderCommand<Schema>) =>
  defineCommand<'orders', Schema>({
    ...command,
    subject: ['orders', 'orderId'],
    decide: (input, scene) =>
      void decide(scene.get('orders', input.orderId), input, scene),
  });
