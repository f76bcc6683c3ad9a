import type { Language } from './languages';

interface ReplyWords {
  /** Ends a message. Other phones know it by this line, so it stays as it is, and under 120 characters. */
  howToAnswer: string;
  /** What someone writes beside a line to say that it is done. */
  done: readonly string[];
}

/** These stand apart from the catalogues because every phone reads them in every language. */
export const REPLY_WORDS: Record<Language, ReplyWords> = {
  en: {
    howToAnswer: 'To answer, copy this message, put ✅ beside what you’ve done and send it back.',
    done: ['done'],
  },
  de: {
    howToAnswer:
      'Zum Antworten: Nachricht kopieren, Erledigtes mit ✅ markieren und zurückschicken.',
    done: ['erledigt', 'fertig', 'gemacht'],
  },
  es: {
    howToAnswer:
      'Para responder, copia este mensaje, pon ✅ junto a lo que hayas hecho y envíamelo.',
    done: ['hecho', 'hecha', 'listo'],
  },
  fr: {
    howToAnswer:
      'Pour répondre, copie ce message, mets ✅ à côté de ce que tu as fait et renvoie-le.',
    done: ['fait', 'faite', 'fini'],
  },
  pt: {
    howToAnswer:
      'Para responder, copie esta mensagem, ponha ✅ ao lado do que já fez e envie de volta.',
    done: ['feito', 'feita', 'pronto'],
  },
  ja: {
    howToAnswer: 'このメッセージをコピーして、終わったものに ✅ を付けて送り返してね。',
    done: ['済み', '済', '完了'],
  },
};
