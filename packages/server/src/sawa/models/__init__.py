"""Database tables. Importing this package registers all of them with SQLModel's metadata."""

from sawa.models import approvals as approvals
from sawa.models import chat as chat
from sawa.models import circles as circles
from sawa.models import contacts as contacts
from sawa.models import errands as errands
from sawa.models import join_codes as join_codes
from sawa.models import notifications as notifications
from sawa.models import outings as outings
from sawa.models import photos as photos
from sawa.models import places as places
from sawa.models import rate_counters as rate_counters
from sawa.models import regions as regions
from sawa.models import road_reports as road_reports
from sawa.models import saved_destinations as saved_destinations
from sawa.models import sessions as sessions
from sawa.models import shares as shares
from sawa.models import sos as sos
from sawa.models import timetables as timetables
from sawa.models import traffic as traffic
from sawa.models import transit_trips as transit_trips
from sawa.models import users as users
