import { InvalidArgumentError, Option } from 'commander';
import { isSupportedCountry } from 'libphonenumber-js/min';
import * as z from 'zod/mini';

import { Failure } from '@/contracts/failures';
import { extensionField } from '@/contracts/fields';
import { domainField } from '@/contracts/provisioning';
import { listPhoneSystems, requireTenant, type Tenant } from '@/functions/src/companies/company.store';

import type { Tool } from '../tool';

type Parser<Value> = (typed: string) => Value;

export function fitting<Value>(schema: z.ZodMiniType<Value>, advice: string): Parser<Value> {
  return (typed) => {
    const result = schema.safeParse(typed.trim());
    if (!result.success) throw new InvalidArgumentError(advice);
    return result.data;
  };
}

export function matching(pattern: RegExp, advice: string): Parser<string> {
  return fitting(z.string().check(z.regex(pattern)), advice);
}

/** Items with commas between them. Empty text is an empty list, and a repeated option adds to it. */
export function listOf<Item>(parse: Parser<Item | Item[]>): (typed: string, earlier?: Item[]) => Item[] {
  return (typed, earlier = []) => {
    const items = typed.split(',').filter((item) => item.trim() !== '');
    return [...new Set([...earlier, ...items.flatMap((item) => parse(item))])];
  };
}

export const asDomain = fitting(domainField, 'Give a domain such as pbx.example.com.');
export const asExtension = fitting(extensionField, 'An extension has 2 to 6 digits.');

export function asRegion(typed: string): string {
  const region = typed.trim().toUpperCase();
  if (!isSupportedCountry(region)) throw new InvalidArgumentError('Give a country code such as US or GB.');
  return region;
}

export interface CompanyChoice {
  domain?: string;
}

export function domainOption(): Option {
  return new Option('--domain <domain>', 'the company, if the project has several').argParser(asDomain);
}

export async function chosenTenant(tool: Tool, { domain }: CompanyChoice): Promise<Tenant> {
  const domains = domain ? [domain] : (await listPhoneSystems(tool.context())).map((one) => one.domain);
  const [only, ...others] = domains;
  if (!only) throw new Failure('not_found', 'The project has no company yet. Begin with "company add".');
  if (others.length > 0) {
    throw new Failure('invalid_request', `Name the company with --domain: ${domains.join(', ')}.`);
  }
  return requireTenant(tool.context(), only);
}
