"""Names in the three languages, and the generated names of the residential streets."""

from typing import NamedTuple


class Names(NamedTuple):
    en: str
    fr: str
    ar: str

    def build_tags(self) -> dict[str, str]:
        return {"name": self.en, "name:fr": self.fr, "name:ar": self.ar}


STREET_PATTERNS = [
    Names("{} Street", "Rue {}", "شارع {}"),
    Names("{} Lane", "Allée {}", "زقاق {}"),
    Names("{} Way", "Chemin {}", "درب {}"),
    Names("{} Row", "Passage {}", "ممر {}"),
    Names("{} Terrace", "Voie {}", "نهج {}"),
    Names("{} Walk", "Ruelle {}", "حارة {}"),
]
STREET_SUBJECTS = [
    Names("Jasmine", "du Jasmin", "الياسمين"),
    Names("Olive", "des Oliviers", "الزيتون"),
    Names("Cedar", "des Cèdres", "الأرز"),
    Names("Almond", "des Amandiers", "اللوز"),
    Names("Palm", "des Palmiers", "النخيل"),
    Names("Rose", "des Roses", "الورد"),
    Names("Fig", "des Figuiers", "التين"),
    Names("Lemon", "des Citronniers", "الليمون"),
    Names("Orange", "des Orangers", "البرتقال"),
    Names("Pine", "des Pins", "الصنوبر"),
    Names("Lavender", "de la Lavande", "الخزامى"),
    Names("Saffron", "du Safran", "الزعفران"),
    Names("Mint", "de la Menthe", "النعناع"),
    Names("Apricot", "des Abricotiers", "المشمش"),
    Names("Willow", "des Saules", "الصفصاف"),
    Names("Violet", "des Violettes", "البنفسج"),
    Names("Cypress", "des Cyprès", "السرو"),
    Names("Vine", "des Vignes", "الكروم"),
    Names("Swallow", "des Hirondelles", "السنونو"),
    Names("Falcon", "du Faucon", "الصقر"),
    Names("Dove", "des Colombes", "اليمام"),
    Names("Gazelle", "des Gazelles", "الغزال"),
    Names("Potters", "des Potiers", "الخزافين"),
    Names("Tailors", "des Tailleurs", "الخياطين"),
    Names("Carpenters", "des Menuisiers", "النجارين"),
    Names("Poets", "des Poètes", "الشعراء"),
    Names("Fountain", "de la Fontaine", "النافورة"),
    Names("Lantern", "des Lanternes", "الفوانيس"),
    Names("Amber", "de l’Ambre", "العنبر"),
    Names("Coral", "du Corail", "المرجان"),
    Names("Pearl", "des Perles", "اللؤلؤ"),
    Names("Dawn", "de l’Aube", "الفجر"),
    Names("Star", "des Étoiles", "النجوم"),
    Names("Harvest", "des Moissons", "الحصاد"),
]
RESIDENTIAL_STREET_NAMES = [
    Names(*map(str.format, pattern, subject))
    for pattern in STREET_PATTERNS
    for subject in STREET_SUBJECTS
]
