"""Imports every model module, so that `Base.metadata` is complete for Alembic."""

import vendseal.articles.models
import vendseal.audit.models
import vendseal.auth.models
import vendseal.customers.models
import vendseal.invoicing.models
import vendseal.machines.models
import vendseal.media.models
import vendseal.organizations.models
import vendseal.reports.models
import vendseal.sharing.models
import vendseal.subscriptions.models
import vendseal.sync.models
from vendseal.database import Base

__all__ = ["Base", "vendseal"]
