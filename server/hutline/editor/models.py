from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import JSON, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hutline.accounts.models import UserId
from hutline.database import Base


class ImportFileRow(Base):
    """An uploaded file. It waits in the database because servers and workers share no disk."""

    __tablename__ = "import_files"

    job_id: Mapped[UUID] = mapped_column(
        ForeignKey("import_jobs.id", ondelete="CASCADE"), primary_key=True
    )
    name: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[bytes]


class ImportJobRow(Base):
    __tablename__ = "import_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    status: Mapped[str]
    route_id: Mapped[UUID | None]
    messages: Mapped[list[str]] = mapped_column(JSON, default=list)

    files: Mapped[list[ImportFileRow]] = relationship(cascade="all, delete-orphan")
