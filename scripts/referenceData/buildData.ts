import path from 'node:path';
import {buildBaseData} from './buildBaseData';
import {PROJECT_DIRECTORY} from './files';

buildBaseData(path.join(PROJECT_DIRECTORY, 'assets/generated'));
