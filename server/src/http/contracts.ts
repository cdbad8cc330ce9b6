import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { App } from './app';

const compiledContracts = new WeakMap<z.ZodType, z.ZodType>();

/** Compiled on first use, because compiling those of every route would slow the start. */
function compiled(contract: z.ZodType): z.ZodType {
  const fast = compiledContracts.get(contract) ?? z.compile(contract);
  compiledContracts.set(contract, fast);
  return fast;
}

/** Checks each request and answer with its route's contract. An answer loses any field that is not in it. */
export function enforceContracts(app: App): void {
  app.setValidatorCompiler<z.ZodType>(
    (route) => (sent) => validatorCompiler({ ...route, schema: compiled(route.schema) })(sent),
  );
  app.setSerializerCompiler<z.ZodType>((route) => (answer) => JSON.stringify(compiled(route.schema).parse(answer)));
}
