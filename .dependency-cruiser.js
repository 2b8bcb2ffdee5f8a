const ours =
  '^(admin|app|bench|components|constants|contracts|dev|functions|hooks|plugins|scripts|src|test)/';
const kit = ['^components/', '^constants/', '^hooks/'];
const sharedViews = '^src/domains/[^/]+/components/';

/** Files matching `from` may import, of our own code, only what `allowed` lists. */
const only = (name, from, allowed) => ({
  name,
  severity: 'error',
  from,
  to: { path: ours, pathNot: allowed },
});

const onlyPackages = (name, from, packages) => ({
  name,
  severity: 'error',
  from,
  to: { path: 'node_modules/', pathNot: `node_modules/(${packages.join('|')})/` },
});

module.exports = {
  forbidden: [
    only('contracts', { path: '^contracts/' }, ['^contracts/']),
    onlyPackages('contracts-packages', { path: '^contracts/' }, ['zod', 'libphonenumber-js']),
    only('ports', { path: '^src/ports/' }, ['^src/ports/', '^contracts/']),
    only('infrastructure', { path: '^src/infrastructure/([^/]+)/' }, [
      '^src/infrastructure/$1/',
      '^src/ports/',
      '^contracts/',
    ]),
    only('domains', { path: '^src/domains/', pathNot: sharedViews }, [
      '^src/domains/[^/]+/[^/]+$',
      '^src/ports/',
      '^contracts/',
    ]),
    onlyPackages('domains-packages', { path: '^src/domains/', pathNot: sharedViews }, [
      '@reduxjs/toolkit',
      'date-fns',
    ]),
    only('shared-views', { path: sharedViews }, ['^src/domains/', '^src/i18n/', '^contracts/', ...kit]),
    only('kit', { path: kit }, kit),
    only('dictionaries', { path: '^src/i18n/' }, ['^src/i18n/', '^contracts/']),
    only('features', { path: '^src/features/([^/]+)/' }, [
      '^src/features/$1/',
      '^src/domains/',
      '^src/i18n/',
      '^contracts/',
      ...kit,
    ]),
    only('app', { path: '^app/' }, ['^app/', '^src/', '^contracts/', ...kit]),
    {
      name: 'adapters-are-named-once',
      severity: 'error',
      from: { path: '^app/', pathNot: '^app/real-ports' },
      to: { path: '^src/infrastructure/' },
    },
    only('functions', { path: '^functions/' }, ['^functions/', '^contracts/']),
    only('admin', { path: '^admin/' }, ['^admin/', '^functions/', '^contracts/']),
    {
      name: 'stand-ins-never-ship',
      severity: 'error',
      from: { pathNot: '^(dev|test|bench)/' },
      to: { path: '^(dev|test|bench)/' },
    },
    { name: 'no-cycles', severity: 'error', from: { path: ours }, to: { circular: true } },
    {
      name: 'no-cycles-between-domains',
      severity: 'error',
      scope: 'folder',
      from: { path: '^src/domains/[^/]+$' },
      to: { circular: true },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dist|android|ios)/|(^|/)(\\.build|\\.expo|test-results)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
