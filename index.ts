import { realPorts } from '@/app/real-ports';
import { startApp } from '@/app/start-app';
import { readConfig } from '@/src/config/app-config';

startApp(realPorts(readConfig()));
