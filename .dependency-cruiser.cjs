const TEST_FILE = '\\.test\\.tsx?$';
const PURE_LIBRARIES = [
  'valtio/(esm/)?vanilla',
  'zod/',
  '@noble/',
  'nanoevents/',
  'uuid/',
  'p-limit/',
  'ipaddr\\.js/',
];
const RENDERING_LIBRARIES = [
  '(@types/)?react/',
  'react-native/',
  'react-i18next/',
  'i18next/',
  'valtio/',
  '@react-navigation/',
  '@react-native-community/slider/',
  '@expo-google-fonts/',
  'expo-(font|linear-gradient|status-bar)/',
  'lucide-react-native/',
  'react-native-(confirmation-code-field|gesture-handler|qrcode-svg|reanimated|worklets)/',
  'react-native-(safe-area-context|screens|svg|toast-message)/',
];

function getPackagePaths(packagePatterns) {
  return packagePatterns.map((pattern) => `^node_modules/${pattern}`);
}

function allowOnly(name, sourcePath, allowedPaths) {
  return {
    name,
    severity: 'error',
    from: { path: sourcePath, pathNot: TEST_FILE },
    to: { pathNot: allowedPaths },
  };
}

function forbidImport(name, sourcePath, targetPath) {
  return {
    name,
    severity: 'error',
    from: { path: sourcePath, pathNot: TEST_FILE },
    to: { path: targetPath },
  };
}

module.exports = {
  forbidden: [
    allowOnly('core-is-pure', '^src/core/', ['^src/core/', ...getPackagePaths(PURE_LIBRARIES)]),
    forbidImport('baby-imports-no-parent', '^src/core/baby/', '^src/core/parent/'),
    forbidImport('parent-imports-no-baby', '^src/core/parent/', '^src/core/baby/'),
    allowOnly('ui-only-renders', '^src/ui/', [
      '^src/(ui|i18n|core)/',
      ...getPackagePaths(RENDERING_LIBRARIES),
    ]),
    forbidImport('ui-imports-no-protocol-or-storage', '^src/ui/', '^src/core/(protocol|storage)/'),
    forbidImport(
      'i18n-is-free-of-react',
      '^src/(i18n|notifications)/',
      '^(src/(ui|native)|node_modules/react)',
    ),
    forbidImport('native-holds-no-product-rules', '^src/native/', '^src/core/(app|baby|parent|storage)/'),
    forbidImport(
      'release-imports-no-tooling',
      '^(index\\.ts|src/|modules/)',
      '^(dev|test|scripts|benchmarks)/',
    ),
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
