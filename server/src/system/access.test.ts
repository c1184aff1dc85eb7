import { anyone, testAccess } from '../../testing';

testAccess('system', {
  'GET /health': { expect: anyone() },
  'GET /openapi.json': { expect: anyone() },
});
