from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from hutline.database import Base

# Every table of user data has this column, so deleting a user deletes all of that user's rows.
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    is_editor: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The two parts of the user's newest sync cursor.
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    sync_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # A running total, so that checking the storage limit reads no records.
    storage_bytes: Mapped[int] = mapped_column(BigInteger, server_default="0")


class DeviceSessionRow(Base):
    """One sign-in on one device. A token works only while its session's row exists."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class ResetCodeRow(Base):
    __tablename__ = "reset_codes"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int]
