{% extends "base.html" %}
{% block heading %}Your sign-in code{% endblock %}
{% block content %}
<p style="margin: 0;">Enter this code in Vanloom. It works once and expires in {{ lifetime_minutes }} minutes.</p>
<p style="margin: 20px 0; padding: 20px 0; background: #FFF6D6; border-radius: 16px; text-align: center; font-size: 36px; line-height: 44px; font-weight: 700; letter-spacing: 8px; color: #1C1C1E;">{{ code }}</p>
<p style="margin: 0; font-size: 13px; line-height: 19px; color: #6B6960;">If you didn’t ask for it, you can ignore this email. Never share the code: we will never ask you for it.</p>
{% endblock %}
