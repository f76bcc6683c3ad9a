import { APP_NAME } from '../../identity';
import { LIMITS } from '../../model';
import { MOST_TEXT } from '../../text';
import type { AppCatalogue } from '../catalogue';
import { ended, listed } from '../grammar';

const TASKS = { one: 'Aufgabe', other: 'Aufgaben' };
const ITEMS = { one: 'Eintrag', other: 'Einträge' };

const tooLong = (limit: string): string => `Zu lang: höchstens ${limit} Zeichen.`;

export const app: AppCatalogue = ({ n, counted, plural }) => ({
  pageTitle: `${APP_NAME} – Haushalt zu zweit`,
  firstListTitle: 'Haushalt',
  actions: {
    back: 'Zurück',
    cancel: 'Abbrechen',
    delete: 'Löschen',
    dismiss: 'Schließen',
    retry: 'Erneut versuchen',
    save: 'Speichern',
    undo: 'Rückgängig',
  },
  refusals: {
    emptyName: 'Gib einen Namen ein.',
    emptyListTitle: 'Gib der Liste einen Namen.',
    emptyTaskTitle: 'Gib einen Titel ein.',
    longName: tooLong(n(LIMITS.nameLength)),
    longListTitle: tooLong(n(LIMITS.listTitleLength)),
    longTaskTitle: tooLong(n(LIMITS.taskTitleLength)),
    tooManyTasks: `Mehr als ${n(LIMITS.tasks)} Aufgaben gehen nicht. Lösche einige, um Platz zu schaffen.`,
    tooManyLists: `Mehr als ${n(LIMITS.lists)} Listen gehen nicht. Lösche eine, um Platz zu schaffen.`,
    noWeekdays: 'Wähle mindestens einen Wochentag.',
    badRepeat: 'Eine Zahl unter „Wiederholen“ ist ungültig.',
    badDate: 'Datum oder Uhrzeit ist ungültig.',
    badSetting: 'Diese Einstellung ist ungültig.',
    lastList: 'Die letzte Liste lässt sich nicht löschen.',
    listGone: 'Diese Liste wurde gelöscht.',
  },
  onboarding: {
    heading: 'Wer teilt sich den Haushalt?',
    intro: 'Eine Liste für euch beide, zum Abhaken direkt auf dem Startbildschirm.',
    privacy:
      'Die Liste bleibt auf diesem Handy. Es gibt kein Konto, keine Synchronisierung und kein Backup.',
    continue: 'Weiter',
  },
  lists: {
    heading: 'Listen',
    counts: (open, total) => `${n(open)} von ${n(total)} offen`,
    countsOfCurrent: (open, total) => `${n(open)} von ${n(total)} offen · Aktuell`,
    withDue: (title, due) => `${title}, ${n(due)} fällig`,
    newList: 'Neue Liste',
    create: 'Anlegen',
    name: 'Name der Liste',
    rename: (title) => `${title} umbenennen`,
    renameHeading: 'Liste umbenennen',
    delete: (title) => `${title} löschen`,
    confirm: (title) => `„${title}“ löschen?`,
    willLose: (count) =>
      `${counted(count, { one: 'Aufgabe geht', other: 'Aufgaben gehen' })} verloren. Abgehaktes bleibt im Rückblick.`,
    nothingToLose: 'Die Liste ist leer. Abgehaktes bleibt im Rückblick.',
  },
  recap: {
    heading: 'Rückblick',
    span: (first, last) => `Letzte 7 Tage · ${first} – ${last}`,
    partDay: (day, time) => `Erster Balken: ${day}, ab ${time}`,
    countFor: (label, count) => `${label}: ${n(count)}`,
    done: (count) => plural(count, { one: 'Aufgabe erledigt', other: 'Aufgaben erledigt' }),
    summary: (count) => `Letzte 7 Tage: ${counted(count, TASKS)} erledigt`,
    times: (title, count) => (count > 1 ? `${title} ×${n(count)}` : title),
    doneBy: (title, name) => `${title} (${name})`,
    sharedBy: (title, shares) =>
      `${title} (${shares.map(({ name, count }) => `${name} ${n(count)}`).join(', ')})`,
    shop: (list, count) => `${list}: ${counted(count, ITEMS)}`,
    shopOfDeletedList: (count) => `Gelöschte Liste: ${counted(count, ITEMS)}`,
    empty: 'In den letzten 7 Tagen wurde nichts abgehakt.',
    showAll: 'Alle zeigen',
    showFewer: 'Weniger zeigen',
    shareText: 'Text teilen',
    sharePicture: 'Bild teilen',
  },
  settings: {
    heading: 'Einstellungen',
    names: 'Namen',
    list: 'Liste',
    hideCompleted: 'Erledigte ausblenden',
    widget: 'Widget',
    textSize: 'Textgröße',
    textSizes: { S: 'Klein', M: 'Mittel', L: 'Groß' },
    opacity: 'Deckkraft',
    percent: (value) => `${n(value)}\u00a0%`,
    openWidget: 'Widget auf eigener Seite öffnen',
  },
  aboutWidget: {
    description: 'Aufgaben abhaken, ohne die App zu öffnen.',
    caption: 'Das Widget für den Startbildschirm. Es läuft auch bei geschlossener App.',
    preview: 'Nur eine Vorschau. Haken werden nicht gespeichert.',
    cannotRead: 'Liste nicht lesbar. Öffne die App.',
    notSaved: 'Nicht gespeichert. Öffne die App.',
  },
  list: {
    menu: 'Weitere Optionen',
    sortModes: { added: 'Hinzugefügt', due: 'Fälligkeit', assignee: 'Person' },
    sortedBy: { added: 'Wie hinzugefügt', due: 'Nach Fälligkeit', assignee: 'Nach Person' },
    progress: (open, done) =>
      done > 0 ? `${n(open)} offen · ${n(done)} erledigt` : `${n(open)} offen`,
    entry: 'Neue Aufgabe',
    add: 'Hinzufügen',
    empty: 'Noch keine Aufgaben – schreib unten die erste auf.',
    allDone: 'Alles erledigt',
    nothingToday: 'Heute steht nichts an.',
    sections: { comingUp: 'Demnächst', done: 'Erledigt' },
    moreFor: (title) => `Optionen für ${title}`,
    assign: (title, whose, initials) =>
      `${title} zuweisen, derzeit: ${whose}${initials && ` (${initials})`}`,
    tickedOn: (day) => `Zuletzt abgehakt: ${day}`,
    missed: (count) => `${counted(count, TASKS)} verpasst`,
    skipMissed: 'Auslassen',
    showCompleted: 'Erledigte zeigen',
    clearCompleted: 'Erledigte löschen',
    untickAll: 'Alle Haken entfernen',
    hint: {
      title: 'Hake direkt im Widget ab',
      ios: `Halte den Home-Bildschirm gedrückt, tippe auf „Bearbeiten“ und „Widget hinzufügen“ und wähle ${APP_NAME}.`,
      android: `Halte den Startbildschirm gedrückt, tippe auf „Widgets“ und zieh ${APP_NAME} an seinen Platz.`,
      web: 'Die Handy-App hat ein Widget. Hier kannst du es in den Einstellungen ausprobieren.',
    },
  },
  whose: {
    thisTime: 'Diesmal',
    fromNowOn: 'Ab jetzt',
    didIt: 'Wer war’s?',
    thisTimeName: (who) => `Diesmal: ${who}`,
    fromNowOnName: (who) => `Ab jetzt: ${who}`,
    didItName: (who) => `Erledigt hat es: ${who}`,
  },
  quick: {
    label: (title) => `Schnellauswahl für ${title}`,
    every: {
      daily: (count) => `${n(count)} Tage`,
      weekly: (count) => `${n(count)} Wochen`,
      monthly: (count) => `${n(count)} Monate`,
    },
    remind: 'Erinnern',
  },
  away: {
    menu: 'Verreist …',
    heading: 'Verreist',
    backOn: 'Zurück am',
    help: 'Die gewählten Aufgaben pausieren bis dahin, ohne Erinnerungen.',
    nothing: 'Bis dahin steht keine wiederkehrende Aufgabe an.',
    tooSoon: 'Wähle einen Tag nach heute.',
    rest: (count) => `${counted(count, TASKS)} pausieren`,
    resting: (count) => `${counted(count, TASKS)} pausiert`,
    until: (day) => `Verreist bis ${day}`,
    comeBack: 'Wieder da',
    cameBack: (count) => `${counted(count, TASKS)} wieder auf der Liste`,
  },
  steps: {
    labels: {
      doneEarly: 'Schon erledigt',
      untick: 'Haken entfernen',
      doneYesterday: 'Gestern erledigt',
      tomorrow: 'Morgen',
      skip: 'Diesmal auslassen',
      skipNext: 'Nächstes Mal auslassen',
    },
    tomorrowName: 'Auf morgen verschieben',
    notices: {
      doneEarly: (title) => `„${title}“ vorzeitig abgehakt`,
      untick: (title) => `Haken bei „${title}“ entfernt`,
      doneYesterday: (title) => `„${title}“ für gestern abgehakt`,
      tomorrow: (title) => `„${title}“ auf morgen verschoben`,
      skip: (title) => `„${title}“ ausgelassen`,
      skipNext: (title) => `„${title}“ fällt nächstes Mal aus`,
    },
  },
  notices: {
    deleted: (title) => `„${title}“ gelöscht`,
    ticked: (title) => `„${title}“ abgehakt`,
    assigned: (title) => `„${title}“ neu zugewiesen`,
    skippedMissed: (count) =>
      `${counted(count, { one: 'verpasste Aufgabe', other: 'verpasste Aufgaben' })} ausgelassen`,
    moved: (title, list) => `„${title}“ nach „${list}“ verschoben`,
    turnsEnded: (title) => `Bei „${title}“ wird nicht mehr abgewechselt`,
    cleared: (count) => `${counted(count, TASKS)} gelöscht`,
    unticked: (count) => `${n(count)} Haken entfernt`,
    savedOnLeaving: (title) => `Änderungen an „${title}“ gespeichert`,
    notSavedOnLeaving: (title, cause) =>
      `Deine Änderungen an „${title}“ wurden nicht gespeichert. ${cause}`,
  },
  rule: {
    daily: (count) =>
      count === 1 ? 'Jeden Tag.' : `Alle ${n(count)} Tage, gezählt ab dem letzten Haken.`,
    weekly: (count, days) =>
      `${count === 1 ? 'Jeden' : `Alle ${n(count)} Wochen am`} ${listed(days, 'und')}.`,
    monthly: (count, day) =>
      `${count === 1 ? 'Jeden Monat' : `Alle ${n(count)} Monate`} am ${n(day)}.${day > 28 ? ', in kürzeren Monaten am letzten Tag.' : ''}`,
    yearly: (day) => ended(`Jedes Jahr am ${day}`),
  },
  editor: {
    heading: 'Aufgabe bearbeiten',
    title: 'Titel',
    assignee: 'Zuständig',
    nobody: 'Niemand',
    due: 'Fällig',
    noDate: 'Ohne',
    pickDate: 'Datum wählen',
    time: 'Uhrzeit',
    date: 'Datum',
    dueAt: 'Fällig um',
    reminder: 'Erinnerung',
    reminderOff: 'Aus',
    offsets: {
      0: 'Pünktlich',
      10: '10 Min. vorher',
      30: '30 Min. vorher',
      60: '1 Std. vorher',
      1440: '1 Tag vorher',
      10080: '1 Woche vorher',
    },
    needsTime: 'Nur mit Uhrzeit',
    reminderPassed: 'Die Zeit der Erinnerung ist schon vorbei.',
    moveLater: 'Folgende mitverschieben',
    covered: (whose) => `Nur diesmal: ${whose}.`,
    repeat: 'Wiederholen',
    noRepeat: 'Nie',
    kinds: { daily: 'Täglich', weekly: 'Wöchentlich', monthly: 'Monatlich', yearly: 'Jährlich' },
    steppers: {
      daily: { label: 'Abstand in Tagen', more: 'Ein Tag mehr', less: 'Ein Tag weniger' },
      weekly: { label: 'Abstand in Wochen', more: 'Eine Woche mehr', less: 'Eine Woche weniger' },
      monthly: { label: 'Abstand in Monaten', more: 'Ein Monat mehr', less: 'Ein Monat weniger' },
      dayOfMonth: { label: 'Tag im Monat', more: 'Einen Tag später', less: 'Einen Tag früher' },
    },
    outOfRange: (max) => `Gib eine ganze Zahl von 1 bis ${n(max)} ein.`,
    weekdays: 'Wochentage',
    ruleAndNext: (rule, first, second) => ended(`${rule} Nächstes Mal ${first}, dann ${second}`),
    dayFor: (day, whose) => `${day} (${whose})`,
    takeTurns: 'Abwechseln',
    turnsEnd:
      'Das Abwechseln endet: Dafür muss sich die Aufgabe wiederholen und einer Person gehören.',
    list: 'Liste',
    leave: { title: 'Änderungen behalten?', discard: 'Verwerfen' },
    gone: 'Diese Aufgabe wurde gelöscht.',
  },
  paste: {
    added: (count) => `${counted(count, TASKS)} hinzugefügt`,
    reopened: (count) => `${counted(count, TASKS)} wieder offen`,
    reopenedOne: (title) => `„${title}“ ist wieder offen`,
    ticked: (count) => `${counted(count, TASKS)} abgehakt`,
    tickedFor: (count, name) => `${n(count)} für ${name} abgehakt`,
    unchanged: 'Nichts geändert.',
    linesTooLong: (count) =>
      `${counted(count, { one: 'Zeile bleibt', other: 'Zeilen bleiben' })} hier: länger als ${n(LIMITS.taskTitleLength)} Zeichen.`,
    refusals: {
      tooManyLines: `Zu viele Zeilen: Füge höchstens ${n(LIMITS.pastedLines)} auf einmal ein.`,
      tooManyLongLines: `Nicht eingefügt: Über ${n(MOST_TEXT.field)} Zeichen stehen in Zeilen, die für eine Aufgabe zu lang sind.`,
      field: `Nicht eingefügt: Ein Feld fasst höchstens ${n(MOST_TEXT.field)} Zeichen.`,
      paste: `Nicht eingefügt: höchstens ${n(MOST_TEXT.paste)} Zeichen auf einmal.`,
    },
  },
  review: {
    heading: 'Eingefügtes prüfen',
    hint: 'Tippe auf eine Zeile, um zu ändern, was mit ihr passiert.',
    otherList: (title) =>
      `Das stammt aus „${title}“. Um dort abzuhaken, öffne diese Liste und füge es dort ein.`,
    settled: 'Unverändert',
    confirm: 'Bestätigen',
    toAdd: (count) => `${n(count)} hinzufügen`,
    toReopen: (count) => `${n(count)} wieder öffnen`,
    toTick: (count) => `${n(count)} abhaken`,
    nothingToDo: 'Es ändert sich nichts',
    stranger: (sign) => `„${sign}“ ist niemand von euch`,
    outcomes: {
      add: 'Neue Aufgabe',
      addDone: 'Neue Aufgabe, schon abgehakt',
      tick: 'Abhaken',
      tickFor: (whose) => `Für ${whose} abhaken`,
      early: 'Vorzeitig erledigt',
      earlyBy: (whose) => `Vorzeitig erledigt von ${whose}`,
      reopen: 'Wieder öffnen',
      handBack: `Über ${n(LIMITS.taskTitleLength)} Zeichen: kommt zurück ins Feld`,
      waits: (name) => `Nicht abgehakt: Erst ist ${name} dran`,
      heading: 'Überschrift, weggelassen',
      howTo: 'Antworthinweis, weggelassen',
      remark: 'Nachricht, weggelassen',
      alreadyThere: 'Schon auf der Liste',
      alreadyDone: 'Schon abgehakt',
      dropped: 'Weggelassen',
    },
    choices: {
      label: 'Was mit dieser Zeile passiert',
      add: 'Hinzufügen',
      tick: 'Abhaken',
      reopen: 'Wieder öffnen',
      handBack: 'Kürzen',
      asWritten: 'Wörtlich behalten',
      drop: 'Weglassen',
    },
  },
  share: {
    list: 'Als Text teilen',
    sendTasks: (name) => `Aufgaben für ${name} senden`,
    nothingFor: (name) => `Für ${name} steht in den nächsten sieben Tagen nichts an.`,
    nothingToShare: 'In dieser Liste gibt es nichts zu teilen.',
    copied: 'In die Zwischenablage kopiert.',
    downloaded: 'Bild heruntergeladen.',
    failed: (cause) => `Teilen fehlgeschlagen: ${cause}`,
  },
  suggestions: {
    heading: 'Oder tippe auf Vorschläge',
    show: 'Aufgaben vorschlagen',
    done: 'Fertig',
    titles: {
      dishes: 'Abwaschen',
      dinner: 'Kochen',
      worktops: 'Küche abwischen',
      tidy: 'Aufräumen',
      pet: 'Haustier füttern',
      bins: 'Müll rausbringen',
      recycling: 'Pfand und Altglas',
      laundry: 'Wäsche waschen',
      vacuum: 'Staubsaugen',
      mop: 'Boden wischen',
      bathroom: 'Bad putzen',
      shop: 'Wocheneinkauf',
      meals: 'Essen planen',
      plants: 'Blumen gießen',
      towels: 'Handtücher wechseln',
      sheets: 'Betten beziehen',
      dust: 'Staub wischen',
      fridge: 'Kühlschrank putzen',
      oven: 'Backofen reinigen',
      alarms: 'Rauchmelder testen',
    },
  },
  reminders: {
    channel: 'Erinnerungen an Aufgaben',
    done: 'Erledigt',
    snooze: 'In 1 Stunde erinnern',
    openApp: {
      title: `${APP_NAME} öffnen`,
      body: 'Eine Aufgabe ist fällig. Öffne die App, damit weiter Erinnerungen kommen.',
    },
    blocked: 'Benachrichtigungen sind aus, daher erscheinen keine Erinnerungen.',
    blockedInBrowser:
      'Benachrichtigungen sind aus, daher erscheinen keine Erinnerungen. Erlaube sie für diese Website über das Symbol in der Adressleiste.',
    late: 'Erinnerungen können zu spät kommen, bis du „Wecker und Erinnerungen“ erlaubst.',
    browserHelp:
      'Erlaube Benachrichtigungen für diese Website über das Symbol in der Adressleiste.',
    failed: (cause) =>
      `Erinnerungen konnten nicht gestellt werden (${cause}). Neuer Versuch läuft.`,
  },
  access: {
    reminders: 'Erinnerungen',
    notifications: 'Benachrichtigungen',
    whileOpen: 'Im Browser erscheinen Erinnerungen nur, solange diese Seite offen ist.',
    exactAlarms: 'Genaue Weckzeiten',
    exactAlarmsHelp: 'Ohne genaue Weckzeiten kann Android Erinnerungen verspätet zeigen.',
    onTimeQuestion: 'Pünktlich erinnern?',
    onTimeHelp:
      'Deine Erinnerung ist gespeichert, aber Android zeigt sie womöglich zu spät. Damit sie pünktlich kommt, erlaube dieser App „Wecker und Erinnerungen“.',
    permissions: { granted: 'Erlaubt', denied: 'Blockiert', unasked: 'Offen' },
    allow: 'Erlauben',
    openSettings: 'Einstellungen öffnen',
    openSettingsFor: {
      notifications: 'Einstellungen öffnen: Benachrichtigungen',
      exactAlarms: 'Einstellungen öffnen: genaue Weckzeiten',
    },
  },
  ads: {
    ads: 'Werbung',
    personalisedAds: 'Personalisierte Werbung',
    adConsent: 'Einwilligung',
    adConsentForm: 'Ändern',
    adsHelp: 'Eure Namen und Listen bleiben in jedem Fall auf diesem Gerät.',
    noAds: 'Hier erscheint in keinem Fall Werbung.',
    trackingRefused:
      'Werbung wird erst personalisiert, wenn du Tracking in den Einstellungen des Handys erlaubst.',
    adFormFailed:
      'Das Formular ließ sich nicht öffnen. Prüfe die Verbindung und versuch es erneut.',
  },
  storage: {
    headings: {
      elsewhere: 'Die App ist schon geöffnet',
      newer: 'Deine Liste braucht eine neuere Version',
      damaged: 'Deine Liste ist beschädigt',
      insecure: 'Diese Adresse ist nicht sicher',
      unavailable: 'Deine Liste ließ sich nicht öffnen',
    },
    advice: {
      elsewhere:
        'Sie läuft in einem anderen Tab oder Fenster. Schließe sie dort, um hier weiterzumachen.',
      newer:
        'Sie wurde mit einer neueren Version gespeichert. Aktualisiere die App, um sie zu öffnen.',
      damaged: 'Die Datei auf diesem Gerät ist nicht lesbar. Sie wurde nicht verändert.',
      insecure: 'Browser speichern Daten nur für Seiten mit HTTPS oder auf localhost.',
      unavailable:
        'Es wurde nichts verändert. Prüfe, ob genug Speicher frei ist, und versuch es erneut.',
    },
    findings: {
      format: (found, known) =>
        `Die Daten haben Format ${n(found)}, diese Version liest bis Format ${n(known)}.`,
      tables: 'Die Datenbank hat nicht die erwarteten Tabellen.',
      record: (table) => `Ein Eintrag in „${table}“ ist nicht lesbar.`,
      settings: 'Einstellungen und Listen gehören nicht zusammen.',
    },
    startAfresh: 'Neu anfangen',
    confirmAfresh: 'Mit leerer Liste anfangen?',
    afreshKeeps: 'Die beschädigte Datei bleibt auf diesem Gerät.',
    saveDamaged:
      'Die Datei mit deinen Listen ist beschädigt, Änderungen werden nicht gespeichert. Noch ist alles da: Übertrage es, bevor du die App schließt.',
    rescue: 'In neue Datei übertragen',
    rescuing: 'Deine Listen werden in eine neue Datei übertragen. Lass die App offen.',
    rescueFailed: (cause) =>
      `Deine Listen konnten nicht übertragen werden (${cause}). Lass die App offen, prüfe den freien Speicher und versuch es erneut.`,
    saveFailed: (cause) =>
      `Deine letzten Änderungen sind noch nicht gespeichert (${cause}). Lass die App offen, sie versucht es weiter.`,
    widgetFailed: (cause) =>
      `Das Widget ist nicht aktuell (${cause}). Deine Listen sind gespeichert, die App versucht es weiter.`,
    widgetFull:
      'Dieser Browser hat keinen Platz mehr für das Widget, daher kann es deine Liste nicht zeigen. Listen und Haken bleiben erhalten.',
    openApp: 'App öffnen',
  },
  lost: {
    crashed: 'Etwas ist schiefgelaufen',
    crashedAdvice: 'Deiner Liste ist nichts passiert.',
    cause: (cause) => `Ursache: ${cause}`,
    noPage: 'Diese Seite gibt es nicht.',
    home: 'Zurück zur Liste',
  },
  privacy: {
    heading: 'Datenschutz',
    summary:
      'Namen, Listen und Verlauf bleiben auf deinem Gerät. Die Handy-App zeigt Werbung von Google, und dabei werden Daten gesendet.',
    parts: [
      {
        heading: 'Was du eingibst',
        paragraphs: [
          `${APP_NAME} hat weder Konten noch Server. Was du eingibst, wird nur auf deinem Gerät gespeichert, und die App hält es aus Cloud-Backups heraus. Wir können es nicht sehen, und es geht nie an Werbetreibende.`,
          'Es verlässt das Gerät nur, wenn du es selbst teilst. Widget und Erinnerungen zeigen es allen, die deinen Bildschirm sehen können.',
        ],
      },
      {
        heading: 'Werbung',
        paragraphs: [
          'Auf dem Handy stammen Banner und Einwilligungsformular von Google AdMob. Google erhält deine IP-Adresse, aus der sich dein ungefährer Standort ableiten lässt; Kennungen deines Geräts, darunter die Werbe-ID, sofern das System es zulässt; Angaben dazu, welche Anzeigen du gesehen oder angetippt hast; sowie technische Daten zum Gerät und zum Betrieb der App.',
          'Google und seine Werbepartner nutzen diese Daten, um Werbung auszuspielen und zu messen, ihre Dienste zu verbessern und Betrug zu verhindern. Die Daten werden verschlüsselt übertragen und nach deren eigenen Richtlinien aufbewahrt. Wir sehen nur Gesamtzahlen.',
          'Die Browser-Version zeigt keine Werbung und sendet nichts an Google.',
        ],
      },
      {
        heading: 'Deine Wahl',
        paragraphs: [
          'Werbung wird nur mit deiner Zustimmung personalisiert. Sie kann dann darauf beruhen, was du in Apps und auf Websites anderer Unternehmen tust. iPhone und iPad fragen zusätzlich, ob du Tracking erlaubst; ohne diese Erlaubnis wird sie nie personalisiert.',
          'Du kannst deine Entscheidung jederzeit in den Einstellungen unter „Werbung“ ändern. Auch nicht personalisierte Werbung sendet die oben genannten Daten.',
        ],
      },
      {
        heading: 'Daten löschen',
        paragraphs: [
          'Deine Daten bleiben, bis du sie löschst. Wenn du die App deinstallierst oder im Browser die Daten dieser Website löschst, werden sie vollständig entfernt. Wie du einsehen oder löschen kannst, was Google speichert, steht in Googles Datenschutzerklärung.',
        ],
      },
      {
        heading: 'Kinder und Fragen',
        paragraphs: [
          'Die App ist für Erwachsene gedacht und richtet sich nicht an Kinder. Mit Fragen und Anliegen wende dich an den Anbieter; der Kontakt steht auf der Store-Seite der App.',
        ],
      },
    ],
    googlePolicy: 'So nutzt Google diese Daten',
  },
  prompts: {
    tracking:
      'So kann Google passende Werbung für dich auswählen. Eure Namen und Listen werden nie weitergegeben.',
    savePicture: 'So wird das Bild deines Rückblicks in deinen Fotos gesichert.',
  },
});
