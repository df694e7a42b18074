"""Words a notification as a plain-text email. No email holds coordinates."""

from typing import NamedTuple

from sawa.adapters.mail import Email
from sawa.models.notifications import Notification
from sawa.models.users import Locale


class Template(NamedTuple):
    subject: str
    body: str


SETTINGS_HINTS = {
    Locale.EN: "\n\nSawa could not reach your phone. You can turn these emails off in Settings.",
    Locale.FR: (
        "\n\nSawa n'a pas pu joindre votre téléphone. "
        "Vous pouvez désactiver ces e-mails dans les réglages."
    ),
    Locale.AR: "\n\nتعذّر على سوا الوصول إلى هاتفك. يمكنك إيقاف هذه الرسائل من الإعدادات.",
}

TEMPLATES = {
    "sos": {
        Locale.EN: Template(
            "SOS: {name} needs help",
            "{name} sent an SOS to your family circle.\n\n"
            "Call now, or open Sawa to see the alert and acknowledge it. "
            "If you think there is a danger, call the emergency services.",
        ),
        Locale.FR: Template(
            "SOS : {name} a besoin d'aide",
            "{name} a envoyé un SOS à votre cercle familial.\n\n"
            "Appelez sans attendre, ou ouvrez Sawa pour voir l'alerte et y répondre. "
            "En cas de danger, appelez les secours.",
        ),
        Locale.AR: Template(
            "نداء استغاثة: {name} بحاجة إلى المساعدة",
            "وصل إلى دائرة عائلتك نداء استغاثة من {name}.\n\n"
            "اتصل الآن، أو افتح سوا لرؤية النداء وتأكيد استلامه. "
            "إن ظننت أن هناك خطرًا فاتصل بالطوارئ.",
        ),
    },
    "sos_ended": {
        Locale.EN: Template(
            "The SOS from {name} has ended",
            "The SOS from {name} was ended in Sawa, and its location is no longer shared.",
        ),
        Locale.FR: Template(
            "Le SOS envoyé par {name} est terminé",
            "Le SOS envoyé par {name} a été clos dans Sawa et sa position n'est plus partagée.",
        ),
        Locale.AR: Template(
            "انتهى نداء الاستغاثة من {name}",
            "أُنهي نداء الاستغاثة من {name} في سوا، وتوقفت مشاركة موقعه.",
        ),
    },
    "approval_requested": {
        Locale.EN: Template(
            "A request about {name} needs your approval",
            "Open Approvals in Sawa's Family tab to answer the request about {name}."
            + SETTINGS_HINTS[Locale.EN],
        ),
        Locale.FR: Template(
            "Une demande concernant {name} attend votre accord",
            "Ouvrez l'onglet Famille de Sawa pour répondre à la demande concernant {name}."
            + SETTINGS_HINTS[Locale.FR],
        ),
        Locale.AR: Template(
            "طلب يخص {name} بانتظار موافقتك",
            "افتح تبويب العائلة في سوا للرد على الطلب الذي يخص {name}." + SETTINGS_HINTS[Locale.AR],
        ),
    },
    "child_signal_lost": {
        Locale.EN: Template(
            "No signal from {name} for 10 minutes",
            "{name} is on a trip, and their phone has sent no location for 10 minutes. "
            "It may be out of coverage or battery. Call, or open Sawa to see the trip."
            + SETTINGS_HINTS[Locale.EN],
        ),
        Locale.FR: Template(
            "{name} : aucun signal depuis 10 minutes",
            "{name} est en route et son téléphone n'a envoyé aucune position depuis 10 minutes. "
            "Il n'a peut-être plus de réseau ou de batterie. "
            "Appelez, ou ouvrez Sawa pour voir le trajet." + SETTINGS_HINTS[Locale.FR],
        ),
        Locale.AR: Template(
            "لا إشارة من {name} منذ 10 دقائق",
            "لم يرسل هاتف {name} أي موقع منذ 10 دقائق أثناء الرحلة. "
            "ربما انقطعت التغطية أو نفدت البطارية. اتصل، أو افتح سوا لرؤية الرحلة."
            + SETTINGS_HINTS[Locale.AR],
        ),
    },
    "outing_invitation": {
        Locale.EN: Template(
            "{name} invited you: {title}",
            '{name} invited you to "{title}". Open Sawa to answer.' + SETTINGS_HINTS[Locale.EN],
        ),
        Locale.FR: Template(
            "{name} vous invite : {title}",
            "{name} vous invite à « {title} ». Ouvrez Sawa pour répondre."
            + SETTINGS_HINTS[Locale.FR],
        ),
        Locale.AR: Template(
            "دعوة من {name}: {title}",
            "وصلتك دعوة من {name} إلى «{title}». افتح سوا للرد." + SETTINGS_HINTS[Locale.AR],
        ),
    },
}


def build_notification_email(notification: Notification, address: str, locale: Locale) -> Email:
    template = TEMPLATES[notification.type][locale]
    return Email(
        recipient=address,
        subject=template.subject.format_map(notification.content),
        body=template.body.format_map(notification.content),
    )
