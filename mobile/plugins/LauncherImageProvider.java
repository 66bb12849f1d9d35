package app.nowlane.widget;

import android.Manifest;
import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import com.reactnativeandroidwidget.RNWidgetImageProvider;
import java.io.FileNotFoundException;

/** Serves widget images only to the default launcher and to the system's widget hosts. */
public class LauncherImageProvider extends RNWidgetImageProvider {
  // The inherited openAssetFile and openTypedAssetFile also call this method.
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    if (!isCallerSystemWidgetHost() && !isCallerDefaultLauncher()) {
      throw new FileNotFoundException("The caller is not the launcher: " + getCallingPackage());
    }
    return super.openFile(uri, mode);
  }

  private boolean isCallerSystemWidgetHost() {
    return getContext().checkCallingPermission(Manifest.permission.BIND_APPWIDGET)
        == PackageManager.PERMISSION_GRANTED;
  }

  private boolean isCallerDefaultLauncher() {
    Intent intent = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    ResolveInfo launcher =
        getContext().getPackageManager().resolveActivity(intent, PackageManager.MATCH_DEFAULT_ONLY);
    return launcher != null && launcher.activityInfo.packageName.equals(getCallingPackage());
  }
}
