import { bundleFunctions, PRODUCTION_TARGET } from './bundleFunctions';

void bundleFunctions(PRODUCTION_TARGET).then((modulePaths) => {
  console.log(`Bundled ${modulePaths.length} modules into ${PRODUCTION_TARGET.outputDirectory}`);
});
