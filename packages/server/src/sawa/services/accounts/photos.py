"""Re-encodes, stores and serves profile photos."""

from datetime import datetime, timedelta
from io import BytesIO
from typing import BinaryIO
from uuid import UUID, uuid4

from PIL import Image, ImageOps
from sqlmodel import Session, col, delete

from sawa.errors.accounts import InvalidPhotoError
from sawa.errors.base import NotFoundError, PayloadTooLargeError
from sawa.models.photos import ProfilePhoto
from sawa.models.users import User
from sawa.services.accounts.profiles import publish_profile_change
from sawa.services.rate_limits import RateLimit, enforce_rate_limit
from sawa.services.user_summaries import build_user_summaries

PHOTO_SIZE_PIXELS = (256, 256)
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP", "GIF"]
MAX_DECODED_PIXEL_COUNT = 16_000_000
UPLOAD_LIMIT = RateLimit("photo_uploads", 20, timedelta(hours=1))


def decode_photo(upload: BinaryIO) -> Image.Image:
    """Return the centre square of `upload`, upright and at the stored size."""
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
            # Lets a JPEG decode at a fraction of its size.
            image.draft("RGB", PHOTO_SIZE_PIXELS)
            if image.width * image.height > MAX_DECODED_PIXEL_COUNT:
                raise Image.DecompressionBombError
            return ImageOps.fit(ImageOps.exif_transpose(image).convert("RGBA"), PHOTO_SIZE_PIXELS)
    except Image.DecompressionBombError:
        raise PayloadTooLargeError(f"photo exceeds {MAX_DECODED_PIXEL_COUNT} pixels") from None
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError(f"photo is not a complete image in {ACCEPTED_FORMATS}") from error


def encode_photo(image: Image.Image) -> bytes:
    # A new canvas carries none of the upload's metadata, such as where it was taken.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def save_photo(session: Session, user: User, upload: BinaryIO, now: datetime) -> None:
    enforce_rate_limit(session, UPLOAD_LIMIT, user.id, now)
    jpeg = encode_photo(decode_photo(upload))
    user.photo_version = uuid4()
    session.merge(ProfilePhoto(user_id=user.id, jpeg=jpeg))
    publish_profile_change(session, user.id)


def delete_photo(session: Session, user: User) -> None:
    user.photo_version = None
    session.exec(delete(ProfilePhoto).where(col(ProfilePhoto.user_id) == user.id))
    publish_profile_change(session, user.id)


def read_photo(session: Session, viewer: User, user_id: UUID) -> bytes:
    summary = build_user_summaries(session, viewer.id, [user_id]).get(user_id)
    photo = session.get(ProfilePhoto, user_id) if summary and summary.photo_url else None
    if photo is None:
        raise NotFoundError(f"User {user_id} has no visible photo")
    return photo.jpeg
