import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { App } from './app';

/** Checks each request and answer with its route's contract, compiled. An answer loses any field not in it. */
export function enforceContracts(app: App): void {
  app.setValidatorCompiler<z.ZodType>((route) => validatorCompiler({ ...route, schema: z.compile(route.schema) }));
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const contract = z.compile(schema);
    return (answer) => JSON.stringify(contract.parse(answer));
  });
}
