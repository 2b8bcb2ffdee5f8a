import type { Command } from 'commander';

import type { Company } from '@/contracts/company';
import { addCompany, changeCompany, COMPANY_DEFAULTS } from '@/functions/src/companies/company.service';
import { requireTenant, type Tenant } from '@/functions/src/companies/company.store';

import { table } from '../table';
import type { Tool } from '../tool';
import { asDomain } from './arguments';
import {
  companyChanges,
  FEATURE_WORDS,
  outsideNumber,
  phoneSystemChanges,
  withCompanyOptions,
  type CompanyOptions,
} from './company-options';

type AddOptions = CompanyOptions & Pick<Company, 'name' | 'region' | 'mainNumber'>;

function show(tool: Tool, { company, phoneSystem }: Tenant): void {
  const { tenantId, sealedTurnSecret, hookKeyHash, ...addresses } = phoneSystem;
  const features = Object.entries(FEATURE_WORDS).flatMap(([key, word]) =>
    company.features[key as keyof Company['features']] ? word : [],
  );
  tool.report(
    { ...company, ...addresses, hasTurnSecret: !!sealedTurnSecret, hasHookKey: !!hookKeyHash },
    table([
      ['Name', company.name],
      ['Domain', addresses.domain],
      ['WebSocket', addresses.socketUrl],
      ['Region', company.region],
      ['Main number', company.mainNumber],
      ['Dial form', company.dialForm],
      ['Outside prefix', company.outsidePrefix],
      ['STUN', addresses.stunUrls.join(', ')],
      ['TURN', addresses.turnUrls.join(', ')],
      ['Voicemail code', company.serviceCodes.voicemail],
      ['Echo code', company.serviceCodes.echo],
      ['Extra emergency numbers', company.emergencyNumbers.join(', ')],
      ['Conference rooms', company.conferenceRooms.join(', ')],
      ['Conference dial-in', company.conferenceDialIn],
      ['Other allowed countries', company.allowedCountries.join(', ')],
      ['Plan', company.plan],
      ['Features', features.join(', ')],
    ]),
  );
}

export function registerCompanyCommand(program: Command, tool: Tool): void {
  const company = program.command('company').description('add, change or show a company');
  const subcommand = (name: string, description: string): Command =>
    company
      .command(name)
      .description(description)
      .argument('<domain>', "the phone system's SIP domain, which employees enter at Setup", asDomain);

  withCompanyOptions(subcommand('add', 'add a company and its phone system'), { isNew: true }).action(
    async (domain: string, options: AddOptions) => {
      const { name, region } = options;
      const mainNumber = outsideNumber(options.mainNumber, region);
      const fields = {
        ...companyChanges(options, { ...COMPANY_DEFAULTS, region }),
        name,
        region,
        mainNumber,
      };
      const system = {
        domain,
        socketUrl: `wss://${domain}:8089/ws`,
        ...(await phoneSystemChanges(tool, options)),
      };
      show(tool, await addCompany(tool.context(), fields, system));
    },
  );

  withCompanyOptions(subcommand('set', 'change the settings that are named'), { isNew: false }).action(
    async (domain: string, options: CompanyOptions) => {
      const tenant = await requireTenant(tool.context(), domain);
      const changes = companyChanges(options, tenant.company);
      show(
        tool,
        await changeCompany(tool.context(), tenant, changes, await phoneSystemChanges(tool, options)),
      );
    },
  );

  subcommand('show', "show a company's settings").action(async (domain: string) =>
    show(tool, await requireTenant(tool.context(), domain)),
  );
}
