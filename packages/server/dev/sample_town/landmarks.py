"""The sample town's named places. Each has `lat` and `lng`."""

from dataclasses import dataclass

import shapely

from dev.sample_town.names import Names
from dev.sample_town.terrain import PROJECTION, build_oval


@dataclass(frozen=True)
class Landmark:
    names: Names
    # An OpenStreetMap tag, as key=value.
    tag: str
    x: float
    y: float

    @property
    def lat(self) -> float:
        return round(PROJECTION.unproject_point(self.x, self.y).lat, 6)

    @property
    def lng(self) -> float:
        return round(PROJECTION.unproject_point(self.x, self.y).lng, 6)


# The ends of a straight 2 km stretch of Grand Avenue, which runs due east between them.
GRAND_AVENUE_WEST = PROJECTION.unproject_point(-300, 200)
GRAND_AVENUE_EAST = PROJECTION.unproject_point(1700, 200)

CENTRAL_STATION = Landmark(
    Names("Central Station", "Gare centrale", "المحطة المركزية"), "railway=station", -690, 1090
)
TOWN_HALL = Landmark(
    Names("Town Hall", "Hôtel de ville", "قصر البلدية"), "amenity=townhall", -120, 235
)
COVERED_MARKET = Landmark(
    Names("Covered Market", "Marché couvert", "السوق المسقوف"), "amenity=marketplace", -60, 515
)
UNIVERSITY = Landmark(
    Names("University", "Université", "الجامعة"), "amenity=university", 1390, 1150
)
HOSPITAL = Landmark(
    Names("General Hospital", "Hôpital général", "المستشفى العام"), "amenity=hospital", -1480, 370
)
STADIUM = Landmark(
    Names("Olympic Stadium", "Stade olympique", "الملعب الأولمبي"), "leisure=stadium", 900, -1190
)
PRIMARY_SCHOOL = Landmark(
    Names("Jasmine Primary School", "École du Jasmin", "مدرسة الياسمين الابتدائية"),
    "amenity=school",
    -900,
    -1130,
)
SHOPPING_CENTER = Landmark(
    Names("Eastgate Mall", "Centre commercial du Levant", "مركز الشرق التجاري"),
    "shop=mall",
    1850,
    240,
)
RIVERSIDE_CAFE = Landmark(
    Names("Riverside Café", "Café de la Rive", "مقهى الضفة"), "amenity=cafe", 330, -225
)
GRAND_MOSQUE = Landmark(
    Names("Grand Mosque", "Grande Mosquée", "الجامع الكبير"), "amenity=place_of_worship", 180, 790
)
CINEMA = Landmark(
    Names("Star Cinema", "Cinéma de l’Étoile", "سينما النجمة"), "amenity=cinema", 760, 170
)
MUSEUM = Landmark(
    Names("History Museum", "Musée d’histoire", "متحف التاريخ"), "tourism=museum", -565, -170
)
LAKE_PARK = Landmark(Names("Lake Park", "Parc du Lac", "منتزه البحيرة"), "leisure=park", 900, 590)
BOTANICAL_GARDEN = Landmark(
    Names("Botanical Garden", "Jardin botanique", "حديقة النباتات"), "leisure=garden", -1030, -110
)
OLIVE_PARK = Landmark(
    Names("Olive Grove Park", "Parc de l’Oliveraie", "حديقة الزيتون"), "leisure=park", 40, -820
)
PINE_WOOD = Landmark(
    Names("Pine Wood", "Bois des Pins", "غابة الصنوبر"), "leisure=park", -190, 1410
)

PARK_AREAS: dict[Landmark, shapely.Polygon] = {
    park: build_oval(park.x, park.y, width, height)
    for park, width, height in [
        (LAKE_PARK, 620, 480),
        (BOTANICAL_GARDEN, 480, 330),
        (OLIVE_PARK, 560, 320),
        (PINE_WOOD, 600, 380),
    ]
}
LAKE_AREA = build_oval(LAKE_PARK.x + 145, LAKE_PARK.y + 70, 220, 140)

# Each row is a tag, x, y, and the names in English, French and Arabic.
OTHER_PLACES = [
    ("place=town", 0, 60, "Belrive", "Belrive", "بلريف"),
    ("place=suburb", -150, 660, "Old Town", "Vieille Ville", "المدينة القديمة"),
    ("place=suburb", -1150, 1300, "Station Quarter", "Quartier de la Gare", "حي المحطة"),
    ("place=suburb", 950, 1330, "The Heights", "Les Hauteurs", "حي المرتفعات"),
    ("place=suburb", 1750, -120, "Eastgate", "Le Levant", "حي الشرق"),
    ("place=suburb", -1800, 50, "Millside", "Les Moulins", "حي الطواحين"),
    ("place=suburb", -900, -1400, "The Orchards", "Les Vergers", "حي البساتين"),
    ("place=suburb", 900, -820, "South Bank", "Rive Sud", "الضفة الجنوبية"),
    ("amenity=library", 485, 620, "Public Library", "Médiathèque", "المكتبة العامة"),
    ("amenity=school", 700, 1025, "Hill High School", "Lycée de la Colline", "ثانوية التل"),
    ("amenity=kindergarten", -1475, -900, "Little Stars", "Les Petites Étoiles", "روضة النجوم"),
    ("amenity=pharmacy", 150, 175, "Central Pharmacy", "Pharmacie centrale", "الصيدلية المركزية"),
    ("amenity=pharmacy", -410, -1320, "Night Pharmacy", "Pharmacie de nuit", "صيدلية الليل"),
    ("amenity=clinic", 1400, -80, "Amal Clinic", "Clinique Amal", "مصحة الأمل"),
    ("amenity=restaurant", -330, 475, "The Blue Door", "La Porte Bleue", "مطعم الباب الأزرق"),
    ("amenity=restaurant", 950, -240, "The Fisherman", "Le Pêcheur", "مطعم الصياد"),
    ("amenity=restaurant", 1120, 230, "Pizzeria Luna", "Pizzeria Luna", "بيتزا لونا"),
    ("amenity=cafe", -520, 240, "Clock Café", "Café de l’Horloge", "مقهى الساعة"),
    ("amenity=cafe", 1310, 800, "Students’ Café", "Café des Étudiants", "مقهى الطلبة"),
    ("amenity=ice_cream", 540, -620, "Snowflake Ices", "Glacier Le Flocon", "مثلجات الثلج"),
    ("shop=bakery", 260, 465, "Golden Bakery", "Boulangerie Dorée", "المخبزة الذهبية"),
    ("shop=supermarket", -1100, 1020, "Family Market", "Supérette Familiale", "سوق العائلة"),
    ("shop=supermarket", 250, -1140, "South Market", "Supermarché du Sud", "سوق الجنوب"),
    ("shop=books", -380, 780, "Inkwell Bookshop", "Librairie L’Encrier", "مكتبة المحبرة"),
    ("shop=florist", -630, 600, "Rose Florist", "Fleurs et Roses", "زهور الورد"),
    ("tourism=hotel", -570, 880, "Travellers’ Hotel", "Hôtel des Voyageurs", "فندق المسافرين"),
    ("tourism=hotel", -100, -280, "Palm Hotel", "Hôtel des Palmiers", "فندق النخيل"),
    ("tourism=zoo", 1700, -1050, "Belrive Zoo", "Zoo de Belrive", "حديقة الحيوانات"),
    ("tourism=attraction", -1510, -330, "Old Mill", "Vieux Moulin", "الطاحونة القديمة"),
    ("tourism=viewpoint", 360, 1540, "The Citadel", "La Citadelle", "القلعة"),
    ("amenity=theatre", 420, 20, "Municipal Theatre", "Théâtre municipal", "المسرح البلدي"),
    (
        "amenity=place_of_worship",
        -1470,
        800,
        "St Mary’s Church",
        "Église Sainte-Marie",
        "كنيسة مريم",
    ),
    ("leisure=swimming_pool", 1350, -880, "Swimming Pool", "Piscine municipale", "المسبح البلدي"),
    ("leisure=sports_centre", 1800, 1020, "Tennis Club", "Club de tennis", "نادي التنس"),
    ("amenity=post_office", -860, 230, "Post Office", "Bureau de poste", "مكتب البريد"),
    ("amenity=bus_station", -1950, 510, "Coach Station", "Gare routière", "محطة الحافلات"),
    ("amenity=fuel", 2060, 170, "Ring Road Fuel", "Station de la Rocade", "محطة الوقود"),
]

LANDMARKS = [
    CENTRAL_STATION,
    TOWN_HALL,
    COVERED_MARKET,
    UNIVERSITY,
    HOSPITAL,
    STADIUM,
    PRIMARY_SCHOOL,
    SHOPPING_CENTER,
    RIVERSIDE_CAFE,
    GRAND_MOSQUE,
    CINEMA,
    MUSEUM,
    *PARK_AREAS,
    *(Landmark(Names(*names), tag, x, y) for tag, x, y, *names in OTHER_PLACES),
]
