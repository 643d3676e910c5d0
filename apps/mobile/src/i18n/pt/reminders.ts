import type { Catalogue } from '../catalogue';

export const reminders: Catalogue['reminders'] = {
  remind: 'Lembrar',
  isSet: 'Agendado',
  added: 'Lembrete agendado: {{time}}',
  removed: 'Lembrete removido',
  calledOff: 'Lembrete removido. {{match}}',
  tooLate: 'Já é tarde para um lembrete {{minutes}} minutos antes do início.',
  timeUnknown: 'Este jogo ainda não tem horário.',
  tooMany: 'Você pode ter {{limit}} lembretes por vez. Remova um primeiro.',
  failed: 'Não foi possível salvar o lembrete. Tente de novo.',
  notifications: {
    title: 'As notificações estão desativadas',
    hint: 'O lembrete não foi agendado. Permita as notificações deste app nas configurações do celular e tente de novo.',
  },
  exactAlarms: {
    title: 'Este lembrete pode atrasar',
    hint: 'Ele está agendado, mas o celular pode atrasá-lo. Para recebê-lo na hora, permita alarmes e lembretes para este app.',
  },
  openSettings: 'Abrir configurações',
  notification: 'Início do jogo: {{time}}',
  channel: 'Lembretes de início de jogo',
  lead: {
    title: 'Lembrete de início',
    option: '{{minutes}} minutos antes',
  },
};
