import {startPhone, type TestPhone} from './testPhone';

export function getConnection(phone: TestPhone) {
  return phone.services.connections.registry.findConnection('healthStore');
}

export async function startConnectedPhone() {
  const phone = await startPhone();
  phone.adapters.healthStore.store.setState({records: []});
  await phone.services.connections.addConnection('healthStore');
  return phone;
}
