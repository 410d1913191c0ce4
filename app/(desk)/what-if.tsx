export { WhatIfView as default } from '@/components/risk/WhatIfView';
