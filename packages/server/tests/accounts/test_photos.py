"""Profile photos."""

from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.factories.users import build_auth_headers, create_contact
from tests.phones import get_refusal

ROTATE_CLOCKWISE = 6


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


PLAIN_JPEG = encode_image(Image.new("RGB", (1200, 800), "blue"))


def upload_photo(client, user, content=PLAIN_JPEG):
    return client.put("/me/photo", files={"photo": content}, headers=build_auth_headers(user))


@pytest.fixture
def store_photo(client, as_user, user):
    def upload_and_download(content):
        upload_photo(client, user, content).raise_for_status()
        return Image.open(BytesIO(as_user(user).get(f"/users/{user.id}/photo").content))

    return upload_and_download


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("P", "PNG"), ("RGBA", "WEBP")]
)
def test_photo_is_stored_as_256_pixel_jpeg(store_photo, mode, image_format):
    photo = store_photo(encode_image(Image.new(mode, (900, 600)), image_format))

    assert (photo.format, photo.size) == ("JPEG", (256, 256))


def test_metadata_is_removed(store_photo):
    exif = build_exif(ExifTags.Base.ImageDescription, "Taken at home")

    assert not store_photo(encode_image(Image.new("RGB", (300, 300)), exif=exif)).getexif()


def test_photo_is_rotated_as_its_metadata_says(store_photo):
    image = Image.new("L", (300, 300), "black")
    image.paste("white", (0, 0, 150, 300))
    exif = build_exif(ExifTags.Base.Orientation, ROTATE_CLOCKWISE)

    assert store_photo(encode_image(image, exif=exif)).getpixel((240, 10)) == (255, 255, 255)


@pytest.mark.parametrize("content", [b"not an image", PLAIN_JPEG[:2000]], ids=["text", "truncated"])
def test_unreadable_file_is_refused(client, user, content):
    assert get_refusal(upload_photo(client, user, content)) == (422, "invalid_photo")


def test_decompression_bomb_is_refused(client, user):
    content = encode_image(Image.new("1", (9_000, 9_000)), "PNG")

    assert get_refusal(upload_photo(client, user, content)) == (413, "payload_too_large")


def test_oversized_body_is_refused(client, user):
    assert upload_photo(client, user, bytes(6 * 1024 * 1024)).status_code == 413


def test_contact_can_read_photo(client, as_user, user, contact):
    upload_photo(client, user)

    assert as_user(contact).get(f"/users/{user.id}/photo").status_code == 200


def test_outsider_cannot_read_photo(client, as_user, user, outsider):
    upload_photo(client, user)

    assert as_user(outsider).get(f"/users/{user.id}/photo").status_code == 404


def test_approved_contact_cannot_read_photo_of_child(client, session, as_user, family):
    upload_photo(client, family.child)
    contact = create_contact(session, family.child)

    assert as_user(contact).get(f"/users/{family.child.id}/photo").status_code == 404


def test_deleted_photo_is_gone(client, as_user, user):
    upload_photo(client, user)

    as_user(user).delete("/me/photo")

    assert as_user(user).get(f"/users/{user.id}/photo").status_code == 404
