// Checks the wiring of the Android and iOS projects. It needs neither SDK and compiles nothing.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';

const CODEGEN_DIRECTORY = 'build/codegen';

const readText = path => readFileSync(path, 'utf8');
const findMatches = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);
const findMissing = (expected, actual) => expected.filter(item => !actual.includes(item));
const runCommand = (command, args) => execFileSync(command, args, { encoding: 'utf8' });

function listFiles(...patterns) {
  const args = ['ls-files', '--cached', '--others', '--exclude-standard', '--', ...patterns];
  return runCommand('git', args).split('\n').filter(existsSync);
}

function checkAutolinking() {
  const { project } = JSON.parse(runCommand('react-native', ['config']));
  return ['android', 'ios']
    .filter(platform => !project[platform])
    .map(platform => `react-native config found no ${platform} project`);
}

/** Codegen throws on a spec that it cannot translate. */
function checkTurboModules() {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  runCommand('react-native', ['codegen', '--platform=all', `--outputPath=${CODEGEN_DIRECTORY}`]);

  const { jsSrcsDir, ios } = JSON.parse(readText('package.json')).codegenConfig;
  const androidPackage = readText('android/app/src/main/java/app/nangan/NanganPackage.kt');
  return listFiles(`${jsSrcsDir}/Native*.ts`)
    .map(path => basename(path, '.ts'))
    .filter(
      name =>
        !androidPackage.includes(`${name}Spec.NAME`) ||
        !existsSync(`ios/Nangan/${ios.modulesProvider[name]}.mm`)
    )
    .map(name => `${name} is not registered in both NanganPackage.kt and codegenConfig.ios`);
}

function checkXcodeProject() {
  const project = readText('ios/Nangan.xcodeproj/project.pbxproj');
  const definedIds = findMatches(project, /^\t\t([0-9A-F]{24})\b.* = \{/gm);
  const referencedIds = findMatches(project, /\b([0-9A-F]{24})\b/g);
  const compiledNames = findMatches(project, /\/\* (\S+) in Sources \*\/,/g);
  const sourceNames = listFiles('ios/*.swift', 'ios/*.mm').map(path => basename(path));
  return [
    ...findMissing(referencedIds, definedIds).map(id => `project.pbxproj lacks object ${id}`),
    ...findMissing(sourceNames, compiledNames).map(name => `no Xcode target compiles ${name}`),
    ...findMissing(compiledNames, sourceNames).map(name => `Xcode compiles the absent ${name}`),
  ];
}

function compareKeys(englishPath, thaiPath, keyPattern) {
  const englishKeys = findMatches(readText(englishPath), keyPattern);
  const thaiKeys = findMatches(readText(thaiPath), keyPattern);
  return [
    ...findMissing(englishKeys, thaiKeys).map(key => `${thaiPath} lacks "${key}"`),
    ...findMissing(thaiKeys, englishKeys).map(key => `${englishPath} lacks "${key}"`),
  ];
}

function checkTranslations() {
  const resources = 'android/app/src/main/res';
  return [
    ...compareKeys(
      `${resources}/values/strings.xml`,
      `${resources}/values-th/strings.xml`,
      /<string name="(\w+)"/g
    ),
    ...listFiles('ios/*/en.lproj/*.strings').flatMap(path =>
      compareKeys(path, path.replace('en.lproj', 'th.lproj'), /^"(.+?)" = ".*";$/gm)
    ),
  ];
}

const errors = [
  ...checkAutolinking(),
  ...checkTurboModules(),
  ...checkXcodeProject(),
  ...checkTranslations(),
];

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
}
