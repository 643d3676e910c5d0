import type { Catalogue } from '../catalogue';

export const reminders: Catalogue['reminders'] = {
  remind: 'Avisarme',
  isSet: 'Aviso activo',
  added: 'Aviso programado: {{time}}',
  removed: 'Aviso eliminado',
  calledOff: 'Aviso eliminado. {{match}}',
  tooLate: 'Ya es tarde para avisarte {{minutes}} minutos antes del inicio.',
  timeUnknown: 'Este partido aún no tiene hora de inicio.',
  tooMany: 'Puedes tener {{limit}} avisos a la vez. Elimina uno primero.',
  failed: 'No se ha podido guardar el aviso. Inténtalo de nuevo.',
  notifications: {
    title: 'Las notificaciones están desactivadas',
    hint: 'No se ha programado el aviso. Permite las notificaciones de esta app en los ajustes del teléfono y vuelve a intentarlo.',
  },
  exactAlarms: {
    title: 'Este aviso puede llegar tarde',
    hint: 'Está programado, pero el teléfono puede retrasarlo. Para recibirlo a tiempo, permite las alarmas y recordatorios de esta app.',
  },
  openSettings: 'Abrir ajustes',
  notification: 'Hora de inicio: {{time}}',
  channel: 'Avisos de inicio de partido',
  lead: {
    title: 'Aviso de inicio',
    option: '{{minutes}} minutos antes',
  },
};
