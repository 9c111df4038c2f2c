{# Mail clients need table layout and inline styles. #}
<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light only">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; background: #FAF6E9;">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #FAF6E9;">
      <tr>
        <td align="center" style="padding: 32px 12px;">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; font-size: 15px; line-height: 22px; color: #484742;">
            <tr>
              <td style="padding: 20px 22px; background: #FFD500; border-radius: 20px 20px 0 0; font-size: 22px; font-weight: 700; letter-spacing: -0.4px; color: #1C1C1E;">Vanloom</td>
            </tr>
            <tr>
              <td style="padding: 26px 22px; background: #FFFDF7; border: 1px solid #EFE8D6; border-top: 0; border-radius: 0 0 20px 20px; word-break: break-word;">
                <h1 style="margin: 0 0 12px; font-size: 24px; line-height: 30px; color: #1C1C1E;">{% block heading %}{% endblock %}</h1>
                {% block content %}{% endblock %}
              </td>
            </tr>
            <tr>
              <td align="center" style="padding: 20px 28px 0; font-size: 13px; line-height: 19px; color: #6B6960;">
                Need help? Reply to this email.<br>Vanloom · Campervan electrics, planned properly
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
