/* eslint-disable no-irregular-whitespace -- French has a no-break space before : ; ? and inside « ». */
import { APP_NAME } from '../../identity';
import { LIMITS } from '../../model';
import { MOST_TEXT } from '../../text';
import type { AppCatalogue } from '../catalogue';
import { ended, listed } from '../grammar';

const TASKS = { one: 'tâche', other: 'tâches' };
const DONE = { one: 'tâche faite', other: 'tâches faites' };
const ITEMS = { one: 'article', other: 'articles' };

const tooLong = (limit: string): string => `Trop long : ${limit} caractères au maximum.`;

const IN_CANADA = {
  dinner: 'Préparer le souper',
  worktops: 'Essuyer les comptoirs',
  recycling: 'Sortir le recyclage',
  laundry: 'Faire le lavage',
  mop: 'Laver les planchers',
  shop: 'Faire l’épicerie',
};

export const app: AppCatalogue = ({ n, counted, plural, region }) => ({
  pageTitle: `${APP_NAME} – Les tâches à deux`,
  firstListTitle: 'Maison',
  actions: {
    back: 'Retour',
    cancel: 'Annuler',
    delete: 'Supprimer',
    dismiss: 'Fermer',
    retry: 'Réessayer',
    save: 'Enregistrer',
    undo: 'Annuler',
  },
  refusals: {
    emptyName: 'Saisissez un prénom.',
    emptyListTitle: 'Donnez un nom à la liste.',
    emptyTaskTitle: 'Saisissez un titre.',
    longName: tooLong(n(LIMITS.nameLength)),
    longListTitle: tooLong(n(LIMITS.listTitleLength)),
    longTaskTitle: tooLong(n(LIMITS.taskTitleLength)),
    tooManyTasks: `La limite est de ${n(LIMITS.tasks)} tâches. Supprimez-en pour faire de la place.`,
    tooManyLists: `La limite est de ${n(LIMITS.lists)} listes. Supprimez-en une pour faire de la place.`,
    noWeekdays: 'Choisissez au moins un jour.',
    badRepeat: 'Un nombre sous Répétition n’est pas valide.',
    badDate: 'Cette date ou cette heure n’est pas valide.',
    badSetting: 'Ce réglage n’est pas valide.',
    lastList: 'La dernière liste ne peut pas être supprimée.',
    listGone: 'Cette liste a été supprimée.',
  },
  onboarding: {
    heading: 'Qui se partage les tâches ?',
    intro: 'Une liste pour vous deux, à cocher depuis l’écran d’accueil.',
    privacy: 'La liste reste sur ce téléphone. Ni compte, ni synchronisation, ni sauvegarde.',
    continue: 'Continuer',
  },
  lists: {
    heading: 'Listes',
    counts: (open, total) => `${n(open)} à faire sur ${n(total)}`,
    countsOfCurrent: (open, total) => `${n(open)} à faire sur ${n(total)} · Active`,
    withDue: (title, due) => `${title}, ${n(due)} pour aujourd’hui`,
    newList: 'Nouvelle liste',
    create: 'Créer',
    name: 'Nom de la liste',
    rename: (title) => `Renommer ${title}`,
    renameHeading: 'Renommer la liste',
    delete: (title) => `Supprimer ${title}`,
    confirm: (title) => `Supprimer « ${title} » ?`,
    willLose: (count) =>
      `${counted(count, { one: 'tâche sera perdue', other: 'tâches seront perdues' })}. Ce qui a été coché reste dans le bilan.`,
    nothingToLose: 'Elle est vide. Ce qui a été coché reste dans le bilan.',
  },
  recap: {
    heading: 'Bilan',
    span: (first, last) => `7 derniers jours · ${first} – ${last}`,
    partDay: (day, time) => `Première barre : ${day}, à partir de ${time}`,
    countFor: (label, count) => `${label} : ${n(count)}`,
    done: (count) => plural(count, DONE),
    summary: (count) => `7 derniers jours : ${counted(count, DONE)}`,
    times: (title, count) => (count > 1 ? `${title} ×${n(count)}` : title),
    doneBy: (title, name) => `${title} (${name})`,
    sharedBy: (title, shares) =>
      `${title} (${shares.map(({ name, count }) => `${name} ${n(count)}`).join(', ')})`,
    shop: (list, count) => `${list} : ${counted(count, ITEMS)}`,
    shopOfDeletedList: (count) => `Liste supprimée : ${counted(count, ITEMS)}`,
    empty: 'Rien n’a été coché ces 7 derniers jours.',
    showAll: 'Tout voir',
    showFewer: 'Voir moins',
    shareText: 'Envoyer le texte',
    sharePicture: 'Envoyer l’image',
  },
  settings: {
    heading: 'Réglages',
    names: 'Prénoms',
    list: 'Liste',
    hideCompleted: 'Masquer les tâches faites',
    widget: 'Widget',
    textSize: 'Taille du texte',
    textSizes: { S: 'Petite', M: 'Moyenne', L: 'Grande' },
    opacity: 'Opacité du fond',
    percent: (value) => `${n(value)} %`,
    openWidget: 'Ouvrir le widget sur sa page',
  },
  aboutWidget: {
    description: 'Cochez vos tâches sans ouvrir l’app.',
    caption: 'Le widget de l’écran d’accueil. Il fonctionne même si l’app est fermée.',
    preview: 'Simple aperçu : rien de ce qui est coché ici n’est enregistré.',
    cannotRead: 'Liste illisible. Ouvrez l’app.',
    notSaved: 'Non enregistré. Ouvrez l’app.',
  },
  list: {
    menu: 'Plus d’options',
    sortModes: { added: 'Ordre d’ajout', due: 'Échéance', assignee: 'Personne' },
    sortedBy: { added: 'Par ajout', due: 'Par échéance', assignee: 'Par personne' },
    progress: (open, done) =>
      done > 0
        ? `${n(open)} à faire · ${counted(done, { one: 'faite', other: 'faites' })}`
        : `${n(open)} à faire`,
    entry: 'Nouvelle tâche',
    add: 'Ajouter',
    empty: 'Aucune tâche pour l’instant. Saisissez-en une ci-dessous.',
    allDone: 'Tout est fait',
    nothingToday: 'Rien de prévu aujourd’hui.',
    sections: { comingUp: 'À venir', done: 'Faites' },
    moreFor: (title) => `Options pour ${title}`,
    assign: (title, whose, initials) =>
      `Attribuer ${title}, actuellement : ${whose}${initials && ` (${initials})`}`,
    tickedOn: (day) => `Dernière fois : ${day}`,
    missed: (count) => counted(count, { one: 'tâche manquée', other: 'tâches manquées' }),
    skipMissed: 'Passer',
    showCompleted: 'Tout afficher',
    clearCompleted: 'Effacer les tâches faites',
    untickAll: 'Tout décocher',
    hint: {
      title: 'Cochez depuis l’écran d’accueil',
      ios: `Appuyez longuement sur l’écran d’accueil, touchez Modifier, puis Ajouter un widget, et choisissez ${APP_NAME}.`,
      android: `Appuyez longuement sur l’écran d’accueil, touchez Widgets et faites glisser ${APP_NAME}.`,
      web: 'L’app mobile a un widget. Essayez-le ici, dans Réglages.',
    },
  },
  whose: {
    thisTime: 'Cette fois',
    fromNowOn: 'Désormais',
    didIt: 'Qui l’a faite',
    thisTimeName: (who) => `Cette fois : ${who}`,
    fromNowOnName: (who) => `Désormais : ${who}`,
    didItName: (who) => `Faite par : ${who}`,
  },
  quick: {
    label: (title) => `Choix rapides pour ${title}`,
    every: {
      daily: (count) => `${n(count)} jours`,
      weekly: (count) => `${n(count)} semaines`,
      monthly: (count) => `${n(count)} mois`,
    },
    remind: 'Rappel',
  },
  away: {
    menu: 'Absence…',
    heading: 'Absence',
    backOn: 'Retour le',
    help: 'Les tâches choisies sont en pause d’ici là, sans rappels.',
    nothing: 'Aucune tâche ne revient avant ce jour.',
    tooSoon: 'Choisissez un jour après aujourd’hui.',
    rest: (count) => `Mettre ${counted(count, TASKS)} en pause`,
    resting: (count) => `${counted(count, TASKS)} en pause`,
    until: (day) => `Absence. Retour ${day}`,
    comeBack: 'De retour',
    cameBack: (count) => `${counted(count, TASKS)} de retour dans la liste`,
  },
  steps: {
    labels: {
      doneEarly: 'Faite en avance',
      untick: 'Décocher',
      doneYesterday: 'Faite hier',
      tomorrow: 'Demain',
      skip: 'Passer cette fois',
      skipNext: 'Passer la prochaine',
    },
    tomorrowName: 'Reporter à demain',
    notices: {
      doneEarly: (title) => `Tâche « ${title} » cochée en avance`,
      untick: (title) => `Tâche « ${title} » décochée`,
      doneYesterday: (title) => `Tâche « ${title} » cochée pour hier`,
      tomorrow: (title) => `Tâche « ${title} » reportée à demain`,
      skip: (title) => `Pas de « ${title} » cette fois`,
      skipNext: (title) => `Pas de « ${title} » la prochaine fois`,
    },
  },
  notices: {
    deleted: (title) => `Tâche « ${title} » supprimée`,
    ticked: (title) => `Tâche « ${title} » cochée`,
    assigned: (title) => `Tâche « ${title} » réattribuée`,
    skippedMissed: (count) =>
      counted(count, { one: 'tâche manquée ignorée', other: 'tâches manquées ignorées' }),
    moved: (title, list) => `Tâche « ${title} » déplacée dans ${list}`,
    turnsEnded: (title) => `« ${title} » ne se fait plus à tour de rôle`,
    cleared: (count) => counted(count, { one: 'tâche effacée', other: 'tâches effacées' }),
    unticked: (count) => counted(count, { one: 'tâche décochée', other: 'tâches décochées' }),
    savedOnLeaving: (title) => `Modifications de « ${title} » enregistrées`,
    notSavedOnLeaving: (title, cause) =>
      `Les modifications de « ${title} » n’ont pas été enregistrées. ${cause}`,
  },
  rule: {
    daily: (count) =>
      count === 1
        ? 'Tous les jours.'
        : `Tous les ${n(count)} jours, à compter de la dernière fois.`,
    weekly: (count, days) =>
      `Toutes les ${count === 1 ? 'semaines' : `${n(count)} semaines`}, le ${listed(days, 'et le')}.`,
    monthly: (count, day) =>
      `Tous les ${count === 1 ? 'mois' : `${n(count)} mois`}, le ${day === 1 ? '1er' : n(day)}${day > 28 ? ', ou le dernier jour si le mois est plus court' : ''}.`,
    yearly: (day) => ended(`Tous les ans, le ${day}`),
  },
  editor: {
    heading: 'Modifier la tâche',
    title: 'Titre',
    assignee: 'Attribuée à',
    nobody: 'Personne',
    due: 'Échéance',
    noDate: 'Aucune',
    pickDate: 'Autre date',
    time: 'Heure',
    date: 'Date',
    dueAt: 'À faire à',
    reminder: 'Rappel',
    reminderOff: 'Aucun',
    offsets: {
      0: 'À l’heure',
      10: '10 min avant',
      30: '30 min avant',
      60: '1 h avant',
      1440: 'La veille',
      10080: '1 semaine avant',
    },
    needsTime: 'Heure requise',
    reminderPassed: 'L’heure du rappel est passée.',
    moveLater: 'Décaler aussi les suivantes',
    covered: (whose) => `Cette fois seulement : ${whose}.`,
    repeat: 'Répétition',
    noRepeat: 'Jamais',
    kinds: {
      daily: 'Chaque jour',
      weekly: 'Chaque semaine',
      monthly: 'Chaque mois',
      yearly: 'Chaque année',
    },
    steppers: {
      daily: { label: 'Intervalle en jours', more: 'Un jour de plus', less: 'Un jour de moins' },
      weekly: {
        label: 'Intervalle en semaines',
        more: 'Une semaine de plus',
        less: 'Une semaine de moins',
      },
      monthly: { label: 'Intervalle en mois', more: 'Un mois de plus', less: 'Un mois de moins' },
      dayOfMonth: { label: 'Jour du mois', more: 'Un jour plus tard', less: 'Un jour plus tôt' },
    },
    outOfRange: (max) => `Saisissez un nombre entier de 1 à ${n(max)}.`,
    weekdays: 'Jours de la semaine',
    ruleAndNext: (rule, first, second) =>
      ended(`${rule} Prochaine fois : ${first}, puis ${second}`),
    dayFor: (day, whose) => `${day} (${whose})`,
    takeTurns: 'À tour de rôle',
    turnsEnd:
      'Le tour de rôle prend fin : il faut une tâche répétée, attribuée à une seule personne.',
    list: 'Liste',
    leave: { title: 'Garder les modifications ?', discard: 'Abandonner' },
    gone: 'Cette tâche a été supprimée.',
  },
  paste: {
    added: (count) => counted(count, { one: 'tâche ajoutée', other: 'tâches ajoutées' }),
    reopened: (count) => counted(count, { one: 'tâche rouverte', other: 'tâches rouvertes' }),
    reopenedOne: (title) => `Tâche « ${title} » rouverte`,
    ticked: (count) => counted(count, { one: 'tâche cochée', other: 'tâches cochées' }),
    tickedFor: (count, name) =>
      `${counted(count, { one: 'cochée', other: 'cochées' })} pour ${name}`,
    unchanged: 'Rien n’a changé.',
    linesTooLong: (count) =>
      `${counted(count, { one: 'ligne reste', other: 'lignes restent' })} ici : plus de ${n(LIMITS.taskTitleLength)} caractères.`,
    refusals: {
      tooManyLines: `Trop de lignes : collez-en ${n(LIMITS.pastedLines)} au plus à la fois.`,
      tooManyLongLines: `Texte non collé : plus de ${n(MOST_TEXT.field)} caractères sont dans des lignes trop longues pour une tâche.`,
      field: `Texte non collé : un champ contient ${n(MOST_TEXT.field)} caractères au plus.`,
      paste: `Texte non collé : la limite est de ${n(MOST_TEXT.paste)} caractères à la fois.`,
    },
  },
  review: {
    heading: 'Vérifier le texte collé',
    hint: 'Touchez une ligne pour choisir ce qu’elle devient.',
    otherList: (title) =>
      `Ce texte vient de « ${title} ». Pour cocher cette liste, ouvrez-la et collez-le là-bas.`,
    settled: 'Sans changement',
    confirm: 'Valider',
    toAdd: (count) => `${n(count)} à ajouter`,
    toReopen: (count) => `${n(count)} à rouvrir`,
    toTick: (count) => `${n(count)} à cocher`,
    nothingToDo: 'Rien ne changera',
    stranger: (sign) => `« ${sign} » ne désigne personne ici`,
    outcomes: {
      add: 'Nouvelle tâche',
      addDone: 'Nouvelle tâche, déjà cochée',
      tick: 'Cocher',
      tickFor: (whose) => `Cocher pour ${whose}`,
      early: 'Faite en avance',
      earlyBy: (whose) => `Faite en avance par ${whose}`,
      reopen: 'La rouvrir',
      handBack: `Plus de ${n(LIMITS.taskTitleLength)} caractères : retourne dans le champ`,
      waits: (name) => `Non cochée : ${name} passe d’abord`,
      heading: 'Titre, ignoré',
      howTo: 'Consigne de réponse, ignorée',
      remark: 'Message, ignoré',
      alreadyThere: 'Déjà dans la liste',
      alreadyDone: 'Déjà cochée',
      dropped: 'Ignorée',
    },
    choices: {
      label: 'Que faire de cette ligne',
      add: 'Ajouter',
      tick: 'Cocher',
      reopen: 'Rouvrir',
      handBack: 'Raccourcir',
      asWritten: 'Garder telle quelle',
      drop: 'Ignorer',
    },
  },
  share: {
    list: 'Partager en texte',
    sendTasks: (name) => `Envoyer ses tâches à ${name}`,
    nothingFor: (name) => `${name} n’a rien à faire ces sept prochains jours.`,
    nothingToShare: 'Il n’y a rien à partager dans cette liste.',
    copied: 'Copié dans le presse-papiers.',
    downloaded: 'Image téléchargée.',
    failed: (cause) => `Partage impossible : ${cause}`,
  },
  suggestions: {
    heading: 'Ou piochez parmi ces idées',
    show: 'Suggérer des tâches',
    done: 'Terminer',
    titles: {
      dishes: 'Faire la vaisselle',
      dinner: 'Préparer le dîner',
      worktops: 'Nettoyer le plan de travail',
      tidy: 'Ranger',
      pet: 'Nourrir les animaux',
      bins: 'Sortir les poubelles',
      recycling: 'Descendre le verre',
      laundry: 'Faire une lessive',
      vacuum: 'Passer l’aspirateur',
      mop: 'Passer la serpillière',
      bathroom: 'Nettoyer la salle de bains',
      shop: 'Faire les courses',
      meals: 'Prévoir les menus',
      plants: 'Arroser les plantes',
      towels: 'Changer les serviettes',
      sheets: 'Changer les draps',
      dust: 'Faire la poussière',
      fridge: 'Nettoyer le frigo',
      oven: 'Nettoyer le four',
      alarms: 'Tester le détecteur de fumée',
      ...(region === 'CA' && IN_CANADA),
    },
  },
  reminders: {
    channel: 'Rappels de tâches',
    done: 'C’est fait',
    snooze: 'Rappeler dans 1 h',
    openApp: {
      title: `Ouvrez ${APP_NAME}`,
      body: 'Une tâche vous attend. Ouvrez l’app pour continuer à recevoir vos rappels.',
    },
    blocked: 'Les notifications sont désactivées : les rappels ne s’afficheront pas.',
    blockedInBrowser:
      'Les notifications sont désactivées : les rappels ne s’afficheront pas. Autorisez-les pour ce site via l’icône de la barre d’adresse.',
    late: 'Les rappels peuvent arriver en retard tant que vous n’autorisez pas « Alarmes et rappels ».',
    browserHelp: 'Autorisez les notifications de ce site via l’icône de la barre d’adresse.',
    failed: (cause) => `Impossible de programmer les rappels (${cause}). Nouvel essai en cours.`,
  },
  access: {
    reminders: 'Rappels',
    notifications: 'Notifications',
    whileOpen: 'Dans un navigateur, les rappels ne s’affichent que si cette page est ouverte.',
    exactAlarms: 'Alarmes exactes',
    exactAlarmsHelp: 'Sans alarmes exactes, Android peut retarder un rappel.',
    onTimeQuestion: 'Des rappels à l’heure ?',
    onTimeHelp:
      'Votre rappel est enregistré, mais Android peut le retarder. Pour le recevoir à l’heure, autorisez « Alarmes et rappels » pour cette app.',
    permissions: { granted: 'Autorisées', denied: 'Bloquées', unasked: 'À autoriser' },
    allow: 'Autoriser',
    openSettings: 'Ouvrir les réglages',
    openSettingsFor: {
      notifications: 'Ouvrir les réglages des notifications',
      exactAlarms: 'Ouvrir les réglages des alarmes exactes',
    },
  },
  ads: {
    ads: 'Publicités',
    personalisedAds: 'Publicités personnalisées',
    adConsent: 'Consentement',
    adConsentForm: 'Modifier',
    adsHelp: 'Quel que soit votre choix, vos prénoms et vos listes restent sur cet appareil.',
    noAds: 'Quel que soit votre choix, aucune publicité ne s’affiche ici.',
    trackingRefused:
      'Les publicités ne seront personnalisées que si vous autorisez le suivi dans les Réglages du téléphone.',
    adFormFailed: 'Impossible d’ouvrir le formulaire. Vérifiez votre connexion et réessayez.',
  },
  storage: {
    headings: {
      elsewhere: 'L’app est ouverte ailleurs',
      newer: 'Votre liste demande une version plus récente',
      damaged: 'Votre liste est endommagée',
      insecure: 'Cette adresse n’est pas sécurisée',
      unavailable: 'Impossible d’ouvrir votre liste',
    },
    advice: {
      elsewhere:
        'Elle est ouverte dans un autre onglet ou une autre fenêtre. Fermez-la pour continuer ici.',
      newer:
        'Elle a été enregistrée par une version plus récente. Mettez l’app à jour pour l’ouvrir.',
      damaged: 'Le fichier sur cet appareil est illisible. Il a été laissé tel quel.',
      insecure:
        'Un navigateur ne conserve des données que pour les pages en HTTPS ou sur localhost.',
      unavailable: 'Rien n’a été modifié. Vérifiez qu’il reste de l’espace libre, puis réessayez.',
    },
    findings: {
      format: (found, known) =>
        `Les données sont au format ${n(found)}, et cette version lit jusqu’au format ${n(known)}.`,
      tables: 'La base de données n’a pas les tables attendues.',
      record: (table) => `Un enregistrement de « ${table} » est illisible.`,
      settings: 'Les réglages ne correspondent pas aux listes.',
    },
    startAfresh: 'Repartir de zéro',
    confirmAfresh: 'Repartir d’une liste vide ?',
    afreshKeeps: 'Le fichier endommagé est conservé sur cet appareil.',
    saveDamaged:
      'Le fichier de vos listes est endommagé : les modifications ne sont pas enregistrées. Tout est encore là, transférez-le avant de fermer l’app.',
    rescue: 'Transférer mes listes',
    rescuing: 'Transfert de vos listes vers un nouveau fichier. Gardez l’app ouverte.',
    rescueFailed: (cause) =>
      `Impossible de transférer vos listes (${cause}). Gardez l’app ouverte, vérifiez l’espace libre et réessayez.`,
    saveFailed: (cause) =>
      `Vos dernières modifications ne sont pas encore enregistrées (${cause}). Gardez l’app ouverte : elle réessaie.`,
    widgetFailed: (cause) =>
      `Le widget n’est pas à jour (${cause}). Vos listes sont enregistrées, et l’app réessaie.`,
    widgetFull:
      'Ce navigateur n’a plus de place pour le widget, qui ne peut donc pas afficher votre liste. Vos listes et vos coches sont conservées.',
    openApp: 'Ouvrir l’app',
  },
  lost: {
    crashed: 'Un problème est survenu',
    crashedAdvice: 'Votre liste est intacte.',
    cause: (cause) => `Cause : ${cause}`,
    noPage: 'Cette page n’existe pas.',
    home: 'Retour à la liste',
  },
  privacy: {
    heading: 'Confidentialité',
    summary:
      'Vos prénoms, vos listes et votre historique restent sur votre appareil. L’app mobile affiche des publicités de Google, qui, elles, envoient des données.',
    parts: [
      {
        heading: 'Ce que vous saisissez',
        paragraphs: [
          `${APP_NAME} n’a ni compte ni serveur. Ce que vous saisissez n’est stocké que sur votre appareil, et l’app l’exclut des sauvegardes dans le cloud. Nous n’y avons pas accès, et rien n’en est transmis aux annonceurs.`,
          'Ces données ne quittent l’appareil que si vous les partagez vous-même. Le widget et les rappels les montrent à quiconque voit votre écran.',
        ],
      },
      {
        heading: 'Publicités',
        paragraphs: [
          'Sur téléphone, Google AdMob fournit la bannière et le formulaire de consentement. Google reçoit votre adresse IP, qui lui permet d’estimer où vous êtes ; des identifiants de votre appareil, dont son identifiant publicitaire si le système le permet ; les publicités que vous avez vues ou touchées ; et des informations techniques sur l’appareil et le fonctionnement de l’app.',
          'Google et ses partenaires publicitaires s’en servent pour diffuser et mesurer les publicités, améliorer leurs services et prévenir la fraude. Ces données sont chiffrées pendant leur transfert, et ils les conservent selon leurs propres règles. Nous ne voyons que des totaux.',
          'La version web n’affiche aucune publicité et n’envoie rien à Google.',
        ],
      },
      {
        heading: 'Vos choix',
        paragraphs: [
          'Les publicités ne sont personnalisées qu’avec votre accord. Elles peuvent alors s’appuyer sur votre activité dans les apps et sur les sites d’autres sociétés. L’iPhone et l’iPad demandent en plus l’autorisation de suivi ; sans elle, elles ne sont jamais personnalisées.',
          'Vous pouvez changer d’avis à tout moment dans Réglages, sous Publicités. Les publicités non personnalisées envoient elles aussi les données ci-dessus.',
        ],
      },
      {
        heading: 'Supprimer vos données',
        paragraphs: [
          'Vos données sont conservées jusqu’à ce que vous les supprimiez. Désinstaller l’app, ou effacer les données de ce site dans le navigateur, les supprime toutes. Pour consulter ou supprimer ce que détient Google, utilisez les outils décrits dans ses règles de confidentialité.',
        ],
      },
      {
        heading: 'Enfants et questions',
        paragraphs: [
          'L’app est destinée aux adultes et ne s’adresse pas aux enfants. Pour toute question ou demande, écrivez à l’éditeur, dont le contact figure sur la fiche de l’app dans la boutique.',
        ],
      },
    ],
    googlePolicy: 'Comment Google utilise ces données',
  },
  prompts: {
    tracking:
      'Google pourra ainsi choisir des publicités qui vous correspondent. Vos prénoms et vos listes ne sont jamais partagés.',
    savePicture: 'L’image de votre bilan sera ainsi enregistrée dans vos photos.',
  },
});
